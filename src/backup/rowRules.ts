// What each row of a backup must look like. Columns and their types come from the database schema;
// this adds the ranges that SQLite does not know.
import { getTableColumns } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { NAME_LIMITS } from '@/db/defaults'
import type { SceneMix } from '@/db/schema/boards'
import type { CardNames } from '@/db/schema/sessions'
import { nameProblem } from '@/lib/names'
import { LARGEST_FILE } from '@/library/importing/examine'
import { BACKED_UP, type BackedUp, type Row } from './manifest'

const between = (least: number, most: number) => z.number().min(least).max(most)

const text = z.string().max(4096)
const name = (limit: number) => text.refine((value) => nameProblem(value, limit) === null)
/** Ids end up in addresses and file names. */
const id = z.string().regex(/^[\w-]{1,80}$/)
const color = z.string().regex(/^#[\da-f]{6}$/i)
const count = between(0, 2 ** 40)
const percent = between(0, 100)
const fadeMs = between(0, 10_000)
/** From 1970 to the year 9999. */
export const moment = between(0, 253_402_300_799_999)

const mix: z.ZodType<SceneMix> = z.object({
  loops: z.array(z.object({ playerId: id, volume: percent })),
  playlist: z.object({ playlistId: id, volume: percent }).nullable(),
  typeVolumes: z.array(z.object({ typeId: id, volume: percent })),
  effectId: text.nullable(),
  effectMix: percent,
})
const cardNames: z.ZodType<CardNames> = z.record(text, text.nullable())

const RULES: { [T in BackedUp]: Partial<Record<keyof Row<T>, z.ZodType>> } = {
  settings: { masterVolume: percent },
  audioFiles: {
    localUri: z.string().regex(/^[\w-]{1,80}\.(mp3|m4a|wav|ogg|flac)$/),
    hash: z.string().regex(/^[\da-f]{64}$/),
    sampleRate: between(1, 768_000),
    channels: between(1, 64),
    durationMs: count,
    sizeBytes: between(0, LARGEST_FILE),
    waveform: text.regex(/^[\da-z]*$/),
    addedAt: moment,
  },
  boards: {
    name: name(NAME_LIMITS.board),
    createdAt: moment,
    lastUsedAt: moment,
    boardEffectMix: percent,
  },
  soundTypes: { name: name(NAME_LIMITS.type), color, volume: percent },
  players: {
    name: name(NAME_LIMITS.player),
    volume: percent,
    fadeInMs: fadeMs,
    fadeOutMs: fadeMs,
    effectMix: percent,
  },
  playlists: { name: name(NAME_LIMITS.playlist), volume: percent, crossfadeMs: fadeMs },
  tracks: { trimDb: between(-12, 12) },
  scenes: { name: name(NAME_LIMITS.scene), mix },
  sessions: {
    startedAt: moment,
    endedAt: moment,
    lastAliveAt: moment,
    lastTouchAt: moment,
    utcOffsetMinutes: between(-24 * 60, 24 * 60),
    playCount: count,
    cardNames,
  },
  playEvents: { id: text, typeColor: color, at: moment },
}

function ruleFromType({ primary, dataType, enumValues }: SQLiteColumn): z.ZodType {
  if (primary) return id
  if (enumValues) return z.enum(enumValues)
  if (dataType === 'boolean') return z.boolean()
  return dataType === 'number' ? between(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER) : text
}

/** A column that a later release added is absent from older backups, and takes its default. */
export function rowRule(table: BackedUp) {
  const rules: Partial<Record<string, z.ZodType>> = RULES[table]
  const columns: Record<string, SQLiteColumn> = getTableColumns(BACKED_UP[table])
  const shape = Object.entries(columns).map(([key, column]) => {
    const rule = rules[key] ?? ruleFromType(column)
    if (!column.notNull) return [key, rule.nullable().default(null)] as const
    return [key, column.default === undefined ? rule : rule.default(column.default)] as const
  })
  return z.object(Object.fromEntries(shape))
}
