// Files and folders dropped on the window.
import { isSystemFolder, type Arrivals, type SourceFile } from './fileTypes'
import { sourceOf } from './sourceFiles.web'

async function filesUnder(entry: FileSystemEntry, parent: string | null): Promise<SourceFile[]> {
  if (entry.isFile) {
    const file = await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    )
    return [sourceOf(file, parent)]
  }
  if (parent !== null && isSystemFolder(entry.name)) return []
  const folder = parent === null ? entry.name : `${parent}/${entry.name}`
  const reader = (entry as FileSystemDirectoryEntry).createReader()
  const found: SourceFile[][] = []
  // A reader gives a hundred entries at a time, and none when it is through.
  for (;;) {
    const entries = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    )
    if (entries.length === 0) return found.flat()
    found.push(...(await Promise.all(entries.map((child) => filesUnder(child, folder)))))
  }
}

async function filesOf(item: DataTransferItem): Promise<SourceFile[]> {
  const entry = item.webkitGetAsEntry()
  if (entry?.isDirectory) return filesUnder(entry, null)
  const file = item.getAsFile()
  return file ? [sourceOf(file)] : []
}

export function listenForArrivals({ onHover, onFiles }: Arrivals) {
  // Entering a child comes before leaving its parent, so zero means the window was left.
  let depth = 0
  const on = (
    type: `drag${'enter' | 'over' | 'leave'}` | 'drop',
    run: (of: DataTransfer) => void,
  ) =>
    window.addEventListener(type, (event) => {
      if (!event.dataTransfer?.types.includes('Files')) return
      // Otherwise the browser leaves the app to open the file.
      event.preventDefault()
      run(event.dataTransfer)
    })

  on('dragenter', () => depth++ === 0 && onHover(location.pathname))
  on('dragover', (transfer) => (transfer.dropEffect = 'copy'))
  on('dragleave', () => (depth = Math.max(0, depth - 1)) === 0 && onHover(null))
  on('drop', ({ items }) => {
    depth = 0
    onHover(null)
    const files = Promise.all(Array.from(items, filesOf)).then((groups) => groups.flat())
    onFiles(files, location.pathname)
  })
}
