import { getObjectMimeType } from '@noria/core/lib/fileNames'
import { createStoredBucket, createStoredObject, type StoreData } from '../memory/storeData'
import { DEMO_LIMITED_BUCKET } from '../testLogins'

const DAY_MS = 24 * 60 * 60 * 1000

type Bytes = Uint8Array<ArrayBuffer>

function encodeText(text: string): Bytes {
  return new TextEncoder().encode(text)
}

/** Draws hills at dusk as a JPEG. */
function drawLandscape(hue: number): Bytes {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 800 })
  const context = canvas.getContext('2d')
  if (!context) throw new Error('canvas has no 2d context')
  const sky = context.createLinearGradient(0, 0, 0, 600)
  sky.addColorStop(0, `hsl(${hue} 55% 38%)`)
  sky.addColorStop(1, 'hsl(28 95% 76%)')
  context.fillStyle = sky
  context.fillRect(0, 0, 1200, 800)
  context.fillStyle = 'hsl(45 100% 92%)'
  context.fill(new Path2D('M740 400a70 70 0 1 0 140 0a70 70 0 1 0-140 0'))
  for (const [index, top] of [480, 570, 680].entries()) {
    const rise = index % 2 === 0 ? 140 : -110
    context.fillStyle = `hsl(${hue} 35% ${40 - index * 12}%)`
    context.fill(new Path2D(`M0 ${top}Q300 ${top - rise} 600 ${top}T1200 ${top - 30}V800H0z`))
  }
  const base64 = canvas.toDataURL('image/jpeg', 1).replace(/^.*,/, '')
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
}

function buildDemoFiles(): Record<string, Record<string, Bytes>> {
  const readings = Array.from({ length: 450 }, (_, index) => [
    `greenhouse/reading-${String(index + 1).padStart(4, '0')}.json`,
    encodeText(JSON.stringify({ celsius: 18 + (index % 9), humidity: 52 + (index % 17) })),
  ])
  return {
    'family-photos': {
      'Lisbon/IMG_2041.jpg': drawLandscape(260),
      'Norway/IMG_3310.jpg': drawLandscape(200),
      'Norway/IMG_3342.jpg': drawLandscape(170),
      'Album cover.jpg': drawLandscape(225),
      'Birthday.mov': new Uint8Array(9_400_000),
      'Print order.pdf': new Uint8Array(184_000),
      'Voice memo.m4a': new Uint8Array(1_260_000),
      'captions.txt': encodeText(
        'IMG_2041  The river from the castle\nIMG_3310  First evening by the fjord\n',
      ),
    },
    [DEMO_LIMITED_BUCKET]: {
      'health/steps.csv': encodeText('day,steps\nMonday,8412\nTuesday,10230\n'),
      'notes.zip': new Uint8Array(2_100_000),
    },
    receipts: {},
    'sensor-logs': Object.fromEntries(readings),
  }
}

export function addDemoBuckets({ buckets }: StoreData): void {
  Object.entries(buildDemoFiles()).forEach(([name, files], bucketIndex) => {
    const bucket = createStoredBucket(
      'private',
      new Date(Date.now() - (620 - bucketIndex * 47) * DAY_MS),
    )
    Object.entries(files).forEach(([key, bytes], fileIndex, entries) => {
      const date = new Date(Date.now() - (entries.length - fileIndex) * DAY_MS)
      bucket.objects.set(
        key,
        createStoredObject(bytes, { contentType: getObjectMimeType(key) }, date),
      )
    })
    buckets.set(name, bucket)
  })
}
