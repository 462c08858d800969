// The headers of a ZIP whose files are stored as they are, with checksums that are already known.
// ZIP libraries have to be passed every byte, which took longer than the rest of a backup together.

export interface StoredEntry {
  name: string
  /** Under 4 GB. */
  size: number
  crc32: number
}

type Field = [bytes: 2 | 4 | 8, value: number]

/** In a field of either size, this says that the value is in a ZIP64 field. */
const FULL = { 2: 0xffff, 4: 0xffffffff }
const VERSIONS = { plain: 20, zip64: 45 }
const UTF8_NAME = 0x800

const lengthOf = (parts: readonly Uint8Array[]) => parts.reduce((sum, part) => sum + part.length, 0)

function record(...fields: Field[]) {
  const bytes = fields.flatMap(([width, value]) =>
    Array.from({ length: width }, (_, place) => Math.floor(value / 256 ** place) % 256),
  )
  return Uint8Array.from(bytes)
}

const dosTime = (at: Date): Field[] => [
  [2, (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1)],
  [2, (Math.max(0, at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate()],
]

function headersOf({ name, size, crc32 }: StoredEntry, offset: number, at: Date) {
  const path = new TextEncoder().encode(name)
  const isFar = offset >= FULL[4]
  const version: Field = [2, isFar ? VERSIONS.zip64 : VERSIONS.plain]
  const farOffset = isFar ? record([2, 1], [2, 8], [8, offset]) : record()
  const common: Field[] = [
    version,
    [2, UTF8_NAME],
    [2, 0],
    ...dosTime(at),
    [4, crc32],
    [4, size],
    [4, size],
    [2, path.length],
  ]
  // No comment, on the first disk, and no attributes.
  const unused: Field[] = [
    [2, 0],
    [2, 0],
    [2, 0],
    [4, 0],
  ]
  const start: Field = [4, Math.min(offset, FULL[4])]
  return {
    local: [record([4, 0x04034b50], ...common, [2, 0]), path],
    central: [
      record([4, 0x02014b50], version, ...common, [2, farOffset.length], ...unused, start),
      path,
      farOffset,
    ],
  }
}

/** The records that say where the index is. Each field of zero is a pair of disk numbers, or one. */
function endOf(count: number, size: number, start: number) {
  const few: Field = [2, Math.min(count, FULL[2])]
  const end = record(
    [4, 0x06054b50],
    [4, 0],
    few,
    few,
    [4, size],
    [4, Math.min(start, FULL[4])],
    [2, 0],
  )
  if (count < FULL[2] && start < FULL[4]) return [end]
  const version: Field = [2, VERSIONS.zip64]
  const wide: Field[] = [
    [8, count],
    [8, count],
    [8, size],
    [8, start],
  ]
  const locator = record([4, 0x07064b50], [4, 0], [8, start + size], [4, 1])
  return [record([4, 0x06064b50], [8, 44], version, version, [8, 0], ...wide), locator, end]
}

/** The archive from start to end: its own bytes, and each entry where that entry's bytes go. */
export function layOutZip<Entry extends StoredEntry>(entries: readonly Entry[], at: Date) {
  const body: (Uint8Array<ArrayBuffer> | Entry)[] = []
  const index: Uint8Array<ArrayBuffer>[] = []
  let offset = 0
  for (const entry of entries) {
    const { local, central } = headersOf(entry, offset, at)
    body.push(...local, entry)
    index.push(...central)
    offset += lengthOf(local) + entry.size
  }
  return [...body, ...index, ...endOf(entries.length, lengthOf(index), offset)]
}
