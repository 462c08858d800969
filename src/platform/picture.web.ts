import type { View } from 'react-native'
import type { Delivery, Picture, PixelSize } from './picture'

export const SAVED_TO = 'your downloads'

export const openPermissions = undefined

export const layoutWidthFor = (pixels: number) => pixels

/** Everything on the page that neither holds `element` nor lies inside it. */
function othersThan(element: Element): Element[] {
  const parent = element.parentElement
  if (!parent || element === document.body) return []
  return [...Array.from(parent.children).filter((each) => each !== element), ...othersThan(parent)]
}

export async function takePicture(view: View, size: PixelSize): Picture {
  const { captureRef } = await import('react-native-view-shot')
  // The capture begins by copying the whole page, apart from what is marked.
  const others = view instanceof Element ? othersThan(view) : []
  const mark = (on: boolean) =>
    others.forEach((each) => each.toggleAttribute('data-html2canvas-ignore', on))
  mark(true)
  return captureRef(view, { format: 'png', result: 'base64', ...size }).finally(() => mark(false))
}

const blobOf = async (picture: Picture) =>
  (await fetch(`data:image/png;base64,${await picture}`)).blob()

/** Browsers report a refusal, and a share sheet that was closed, as errors. */
function verdictOn(error: unknown): Delivery {
  if (error instanceof DOMException && error.name === 'NotAllowedError') return 'refused'
  if (error instanceof DOMException && error.name === 'AbortError') return 'done'
  throw error
}

export async function savePicture(picture: Picture, name: string): Promise<Delivery> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(await blobOf(picture))
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000)
  return 'done'
}

export async function copyPicture(picture: Picture): Promise<Delivery> {
  // A page that came over plain HTTP from another computer has no clipboard.
  if (!window.isSecureContext) return 'unavailable'
  const blob = blobOf(picture)
  const written = navigator.clipboard
    .write([new ClipboardItem({ 'image/png': blob })])
    .then(() => 'done' as const, verdictOn)
  return (await Promise.all([blob, written]))[1]
}

export async function sharePicture(picture: Picture, name: string): Promise<Delivery> {
  const fileOf = (parts: Blob[]) => ({ files: [new File(parts, name, { type: 'image/png' })] })
  if (!navigator.canShare?.(fileOf([]))) return 'unavailable'
  return navigator.share(fileOf([await blobOf(picture)])).then(() => 'done' as const, verdictOn)
}
