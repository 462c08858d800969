// The browser's pickers, which open only in answer to a press.
import { getDocumentAsync } from 'expo-document-picker'
import { isSystemFolder, type SourceFile } from './fileTypes'
import { sourceOf } from './sourceFiles.web'

export async function pickFiles(multiple: boolean): Promise<SourceFile[] | null> {
  const { assets } = await getDocumentAsync({ multiple, base64: false })
  if (!assets) return null
  assets.forEach(({ uri }) => URL.revokeObjectURL(uri))
  return assets.flatMap(({ file }) => (file ? [sourceOf(file)] : []))
}

export async function pickFolder(): Promise<SourceFile[] | null> {
  const input = document.createElement('input')
  Object.assign(input, { type: 'file', webkitdirectory: true, hidden: true })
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
    return folders.slice(1).some(isSystemFolder) ? [] : [sourceOf(file, folders.join('/'))]
  })
}
