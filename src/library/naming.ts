// Default names, and the order that people expect of them.
import { compareKeys, naturalKey, shortened, tidyName } from '@/lib/names'

export const FILE_NAME_LIMIT = 200

const EXTENSION = /\.(mp3|m4[abr]|mp4|aac|wave?|og[ga]|opus|flac)$/i
const DOWNLOAD_ID = /^\d+__.+?__/
/** `01 - `, `7. `, `1-03 ` or `04 `; but not the 3 of `3 Witches`, nor the 1812 of an overture. */
const TRACK_NUMBER = /^(?:(?:\d{1,2}-)?\d{1,3}(?: [-–—] |[.)] )|(?:\d-\d\d|0\d{1,2})[ .-](?!\d))/

export const withoutExtension = (fileName: string) => fileName.replace(EXTENSION, '')

export function defaultName(fileName: string): string {
  const stem = withoutExtension(fileName)
  const spaced = tidyName(stem.replace(DOWNLOAD_ID, '').replace(/_/g, ' '))
  const name = tidyName(spaced.replace(TRACK_NUMBER, '')) || tidyName(stem) || 'Untitled'
  return shortened(name, FILE_NAME_LIMIT)
}

/** Keeps a folder's subfolders next to it. */
export const folderKey = (folder: string | null) => naturalKey(folder ?? '').replace(/\//g, '\x01')

interface Placed {
  name: string
  folder: string | null
}

/** Folder by folder, and within one by name. */
export const inNaturalOrder = <Item extends Placed>(items: readonly Item[]): Item[] =>
  items
    .map((item) => ({
      item,
      key: `${folderKey(item.folder)}\0${naturalKey(withoutExtension(item.name))}`,
    }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ item }) => item)

export const pathOf = ({ name, folder }: Placed) => (folder === null ? name : `${folder}/${name}`)

export const lastFolder = (folder: string) => folder.slice(folder.lastIndexOf('/') + 1)
