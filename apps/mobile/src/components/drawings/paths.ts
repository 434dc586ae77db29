/** SVG path data on a 100 by 100 grid. `solid` is filled, and `lines` and `faintLines` are stroked. */
export type DrawingPaths = { lines: string; solid: string; faintLines: string }

const WHEEL_RADIUS = 27
const BUCKET_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315]

function formatWheelPoint(degrees: number, radius: number): string {
  const radians = (degrees * Math.PI) / 180
  const x = 50 + radius * Math.cos(radians)
  const y = 50 + radius * Math.sin(radians)
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

function drawSpoke(angle: number): string {
  return `M${formatWheelPoint(angle, 4.5)}L${formatWheelPoint(angle, WHEEL_RADIUS)}`
}

function drawCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${50 - radius} 50${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`
}

/** Each bucket hangs upright, wherever it is on the wheel. */
function drawBucket(angle: number): string {
  return `M${formatWheelPoint(angle, WHEEL_RADIUS)}m-4.8-3.9h9.6l-1.6 8.2h-6.4z`
}

export const DRAWINGS = {
  /** The app's mark. */
  wheel: {
    lines: '',
    solid: drawCircle(3.4) + BUCKET_ANGLES.map(drawBucket).join(''),
    faintLines: drawCircle(WHEEL_RADIUS) + BUCKET_ANGLES.map(drawSpoke).join(''),
  },
  bucket: {
    lines: 'M29 43h42l-5 29.5a4 4 0 0 1-4 3.5H38a4 4 0 0 1-4-3.5zM33 43a17 19 0 0 1 34 0',
    solid: 'M46 23h8v2h-8z',
    faintLines: 'M39 61q2.75-3 5.5 0t5.5 0t5.5 0t5.5 0',
  },
  file: {
    lines: 'M36 24h19l13 13v35a4 4 0 0 1-4 4H36a4 4 0 0 1-4-4V28a4 4 0 0 1 4-4z',
    solid: 'M55 24l13 13H57a2 2 0 0 1-2-2z',
    faintLines: 'M41 54q2.25-3 4.5 0t4.5 0t4.5 0t4.5 0M41 64q2.25-3 4.5 0t4.5 0t4.5 0t4.5 0',
  },
  ripples: {
    lines: 'M36 66a14 4.5 0 1 0 28 0a14 4.5 0 1 0-28 0',
    solid: 'M50 24c4 6 9 11 9 17a9 9 0 0 1-18 0c0-6 5-11 9-17z',
    faintLines: 'M32 58.5a27 11 0 1 0 36 0',
  },
  failure: {
    lines: 'M56 31v36l-27-4.5a4 4 0 0 1-3-4v-19a4 4 0 0 1 3-4zM56 34a17 15 0 0 1 0 30',
    solid: 'M76 61c1.5 2.5 3.5 4.5 3.5 7a3.5 3.5 0 0 1-7 0c0-2.5 2-4.5 3.5-7z',
    faintLines: 'M48 37v24M42 76q3.5-3 7 0t7 0t7 0t7 0M30 76h5',
  },
} satisfies Record<string, DrawingPaths>

export type DrawingName = keyof typeof DRAWINGS
