// A session's times in words. Dates keep the zone that the session began in.
import { format } from 'date-fns/format'
import type { GameSession } from '@/db/tables'
import { countText } from '@/lib/wording'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS

type Span = Pick<GameSession, 'startedAt' | 'endedAt' | 'lastAliveAt'>

export const endOf = ({ endedAt, lastAliveAt }: Span) => endedAt ?? lastAliveAt
export const durationOf = (session: Span) => Math.max(0, endOf(session) - session.startedAt)

/** Hours may pass 24. */
export function splitDuration(ms: number) {
  const seconds = Math.max(0, Math.floor(ms / 1000))
  return { h: Math.floor(seconds / 3600), m: Math.floor(seconds / 60) % 60, s: seconds % 60 }
}

const UNIT_NAMES = { h: 'hour', m: 'minute', s: 'second' }
type Unit = keyof typeof UNIT_NAMES

/** The two largest units, less one that is zero. */
export function durationParts(ms: number): { value: number; unit: Unit }[] {
  const values = splitDuration(ms)
  const units: Unit[] = values.h > 0 ? ['h', 'm'] : ['m', 's']
  const parts = units
    .map((unit) => ({ value: values[unit], unit }))
    .filter(({ value }) => value > 0)
  return parts.length > 0 ? parts : [{ value: 0, unit: 's' }]
}

export const durationText = (ms: number) =>
  durationParts(ms)
    .map(({ value, unit }) => value + unit)
    .join(' ')

export const spokenDuration = (ms: number) =>
  durationParts(ms)
    .map(({ value, unit }) => countText(value, UNIT_NAMES[unit]))
    .join(' ')

/** hh:mm:ss. */
export const stopwatchText = (ms: number) =>
  Object.values(splitDuration(ms))
    .map((value) => String(value).padStart(2, '0'))
    .join(':')

type Zoned = Pick<GameSession, 'utcOffsetMinutes'>

/** Formats what a clock at the table showed, wherever the device is now. */
const atTheTable = (pattern: string) => (session: Zoned, at: number) => {
  const clock = new Date(at + session.utcOffsetMinutes * MINUTE_MS)
  // Noon exists on every local day, which an hour skipped for summer time does not.
  const day = new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate(), 12)
  return format(day, pattern.replace('HH:mm', clock.toISOString().slice(11, 16)))
}

export const dateText = atTheTable('d MMM yyyy')
export const timeText = atTheTable('HH:mm')
export const momentText = atTheTable('EEE d MMM, HH:mm')

/** The end that a typed length gives. A length left as it was keeps its seconds. */
export function typedEnd(session: Span, hours: string, minutes: string, now: number) {
  if (!/^\d*$/.test(hours.trim() + minutes.trim())) return { problem: 'Use whole numbers.' }
  const { h, m } = splitDuration(durationOf(session))
  if (Number(hours) === h && Number(minutes) === m) return { endedAt: endOf(session) }
  const lengthMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS
  if (lengthMs === 0) return { problem: 'A session lasts at least a minute.' }
  const endedAt = session.startedAt + lengthMs
  return endedAt > now ? { problem: 'That would end in the future.' } : { endedAt }
}
