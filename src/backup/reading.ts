// Opens a backup and checks all of it. The audio that is wanted is unpacked under temporary names,
// which no row mentions, so the library's sweep clears them after a refusal, a cancel or a kill.
import { randomUUID } from 'expo-crypto'
import type { AudioFile } from '@/db/tables'
import { causeText } from '@/lib/wording'
import { HEADROOM, isDiskFull } from '@/library/space'
import { storedBytes } from '@/library/usage'
import { freeBytes, prepareAudioFolder } from '@/platform/audioFolder'
import type { SourceFile } from '@/platform/fileTypes'
import { openZip } from '@/platform/zip'
import { NoRoom, type OpenZip, type ZipEntry } from '@/platform/zipTypes'
import { altered, BadBackup, MANIFEST_NAME, type Manifest } from './manifest'
import { notABackup, parseManifest } from './parsing'
import type { Job } from './job'

/** About half a million plays. */
const LARGEST_MANIFEST = 192 * 2 ** 20

const partsOf = ({ path }: ZipEntry) => path.split(/[\\/]/).filter((part) => part !== '.')

const leavesFolder = (entry: ZipEntry) =>
  /^([\\/]|[a-z]:)|\0/i.test(entry.path) || partsOf(entry).includes('..')

/** The entries beside the manifest, by name. Zipping again often puts them inside a folder. */
function contentsOf({ entries }: OpenZip) {
  const unsafe = entries.find(leavesFolder)
  if (unsafe) throw altered(`the path “${unsafe.path.slice(0, 80)}” leads outside its folder`)
  if (entries.some(({ encrypted }) => encrypted)) {
    throw new BadBackup('It has a password. Unzip it, then zip it again without one.')
  }
  const [manifest, second] = entries.filter((entry) => partsOf(entry).at(-1) === MANIFEST_NAME)
  if (!manifest) throw notABackup()
  if (second) throw new BadBackup('It holds more than one backup. Zip each by itself.')
  if (manifest.size > LARGEST_MANIFEST) throw altered('its manifest is too large')

  const folderOf = (entry: ZipEntry) => partsOf(entry).slice(0, -1).join('/')
  const beside = new Map<string | undefined, ZipEntry>()
  for (const entry of entries.filter((each) => folderOf(each) === folderOf(manifest))) {
    const name = partsOf(entry).at(-1)
    if (beside.has(name)) throw altered('two files in it share a name')
    beside.set(name, entry)
  }
  return { manifest, beside }
}

export interface Unpacked extends Manifest {
  /** The temporary name of each wanted file, by its hash. */
  staged: ReadonlyMap<string, string>
}

type Wanted = (manifest: Manifest) => readonly AudioFile[]

async function unpack(zip: OpenZip, wantedOf: Wanted, job: Job): Promise<Unpacked> {
  const contents = contentsOf(zip)
  const manifest = await parseManifest(await zip.text(contents.manifest))
  const wanted = new Set(wantedOf(manifest))
  const staged = new Map([...wanted].map(({ hash }) => [hash, `${randomUUID()}.part`]))
  const files = manifest.tables.audioFiles.filter(({ missing }) => !missing)

  const orders = files.map((file) => {
    const entry = contents.beside.get(file.localUri)
    const audio = `the audio of “${file.displayName}”`
    if (!entry) throw altered(`${audio} is not in it`)
    const check = ({ size, hash }: { size: number; hash: string }) => {
      if (size !== file.sizeBytes) throw altered(`${audio} is not the size that it should be`)
      if (hash !== file.hash) throw altered(`${audio} does not match its checksum`)
    }
    check({ size: entry.size, hash: file.hash })
    return { entry, check, storeAs: (wanted.has(file) && staged.get(file.hash)) || null }
  })

  const [needed, free] = [storedBytes([...wanted]), await freeBytes()]
  if (needed > 0 && needed + HEADROOM > free) throw new NoRoom(needed + HEADROOM, free)
  await prepareAudioFolder()
  await zip.unpack(orders, job.step('Checking the audio', storedBytes(files)))
  return { ...manifest, staged }
}

export async function readBackup(source: SourceFile, wanted: Wanted, job: Job): Promise<Unpacked> {
  if (String.fromCharCode(...(await source.read(0, 2))) !== 'PK') throw notABackup()
  let zip: OpenZip | undefined
  try {
    zip = await openZip(source, job.step('Opening the backup', source.size))
    return await unpack(zip, wanted, job)
  } catch (error) {
    if (error instanceof BadBackup || error instanceof NoRoom || isDiskFull(error)) throw error
    const cause = causeText(error)
    if (zip) throw altered(`part of it cannot be unpacked (${cause})`)
    throw new BadBackup('It is cut short or damaged. Copy or download it again.')
  } finally {
    zip?.close()
  }
}
