// The browser's pickers, which open only in answer to a press. Not expo-document-picker's, which
// spends half a millisecond on an address for each file.
import { isSystemFolder, type SourceFile } from './fileTypes'
import { sourceOf } from './sourceFiles.web'

async function pick(kind: Partial<HTMLInputElement>): Promise<SourceFile[] | null> {
  const input = document.createElement('input')
  Object.assign(input, { type: 'file', hidden: true }, kind)
  document.body.append(input)
  const picked = await new Promise<boolean>((resolve) => {
    input.onchange = () => resolve(true)
    input.oncancel = () => resolve(false)
    input.click()
  })
  input.remove()
  if (!picked) return null
  return Array.from(input.files ?? []).flatMap((file) => {
    const folders = file.webkitRelativePath.split('/').slice(0, -1)
    return folders.slice(1).some(isSystemFolder) ? [] : [sourceOf(file, folders.join('/') || null)]
  })
}

export const pickFiles = (multiple: boolean) => pick({ multiple })

export const pickFolder = () => pick({ webkitdirectory: true })
