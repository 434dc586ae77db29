import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'
import { isValid } from 'date-fns/isValid'
import { isYesterday } from 'date-fns/isYesterday'

export function pluralizeCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`
}

/** For example: “a.jpg” and 2 others. */
export function formatNames([firstName, ...otherNames]: string[]): string {
  return otherNames.length > 0
    ? `“${firstName}” and ${pluralizeCount(otherNames.length, 'other')}`
    : `“${firstName}”`
}

/** Returns an empty string for a date that a server left out or garbled. */
export function formatDate(isoDate: string | undefined, pattern: string = 'd MMM yyyy'): string {
  const date = new Date(isoDate ?? '')
  return isValid(date) ? format(date, pattern) : ''
}

export function formatDay(isoDate: string): string {
  if (isToday(isoDate)) return 'Today'
  return isYesterday(isoDate) ? 'Yesterday' : formatDate(isoDate)
}

export function formatDayAndTime(isoDate: string): string {
  return `${formatDay(isoDate)}, ${formatDate(isoDate, 'HH:mm')}`
}

export function formatDateTime(isoDate: string): string {
  return formatDate(isoDate, 'd MMM yyyy, HH:mm:ss')
}

export function formatDuration(durationMs: number): string {
  if (durationMs < 1000) return `${durationMs} ms`
  if (durationMs < 60_000) return `${(durationMs / 1000).toFixed(1)} s`
  return `${Math.floor(durationMs / 60_000)} min ${Math.floor(durationMs / 1000) % 60} s`
}

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ')
}

/** Joins the parts of an accessible name. */
export function joinLabel(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ')
}
