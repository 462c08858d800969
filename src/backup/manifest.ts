// What a backup says about itself. docs/formats.md describes it.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import { playEvents } from '@/db/schema/sessions'
import { TABLES } from '@/db/tables'

export const MANIFEST_NAME = 'manifest.json'
export const FORMAT = 'tabletop-soundboard-backup'
export const FORMAT_VERSION = 1

/** Parents come before their children. Caches and the import's journal stay behind. */
export const BACKED_UP = { ...TABLES, playEvents }

export type BackedUp = keyof typeof BACKED_UP
export type Row<T extends BackedUp> = (typeof BACKED_UP)[T]['$inferSelect']
export type Rows = { [T in BackedUp]: Row<T>[] }

export const BACKED_UP_NAMES = Object.keys(BACKED_UP) as BackedUp[]

export interface Manifest {
  createdAt: number
  tables: Rows
}

/** Why a file cannot be restored, in words for the user. */
export class BadBackup extends Error {}

export const altered = (detail: string) =>
  new BadBackup(`It has been damaged or altered: ${detail}. Use another copy.`)

export const checksumOf = (tables: unknown) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(tables))

export const manifestText = async ({ createdAt, tables }: Manifest) =>
  JSON.stringify({
    format: FORMAT,
    version: FORMAT_VERSION,
    createdAt,
    checksum: await checksumOf(tables),
    tables,
  })
