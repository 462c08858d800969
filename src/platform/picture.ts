// A view as a PNG, and the places that a picture can go.
import { Linking, PixelRatio, type View } from 'react-native'

export interface PixelSize {
  width: number
  height: number
}

/** A PNG in base64. It is still on its way, because a browser must be asked within the press. */
export type Picture = Promise<string>

export type Delivery = 'done' | 'refused' | 'unavailable'

export const SAVED_TO = 'Photos'

/** Opens the settings where a refusal can be taken back, where an app may. */
export const openPermissions: (() => Promise<void>) | undefined = () => Linking.openSettings()

/** How wide to lay a view out for its picture to have this many pixels. */
export const layoutWidthFor = (pixels: number) => pixels / PixelRatio.get()

export async function takePicture(view: View, _size: PixelSize): Picture {
  const { captureRef } = await import('react-native-view-shot')
  // iOS would read a size as points and Android as pixels; the view's own is right on both.
  return captureRef(view, { format: 'png', result: 'base64' })
}

/** The system clears this folder, and whoever receives the file may still be reading it. */
async function inCache(picture: Picture, name: string) {
  const { File, Paths } = await import('expo-file-system')
  const file = new File(Paths.cache, name)
  file.write(await picture, { encoding: 'base64' })
  return file.uri
}

export async function savePicture(picture: Picture, name: string): Promise<Delivery> {
  const uri = await inCache(picture, name)
  const photos = await import('expo-media-library/legacy')
  // True asks only to add pictures, never to see the user's own.
  if (!(await photos.requestPermissionsAsync(true, [])).granted) return 'refused'
  await photos.saveToLibraryAsync(uri)
  return 'done'
}

export async function copyPicture(picture: Picture): Promise<Delivery> {
  await (await import('expo-clipboard')).setImageAsync(await picture)
  return 'done'
}

export async function sharePicture(picture: Picture, name: string): Promise<Delivery> {
  const uri = await inCache(picture, name)
  const sharing = await import('expo-sharing')
  if (!(await sharing.isAvailableAsync())) return 'unavailable'
  await sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' })
  return 'done'
}
