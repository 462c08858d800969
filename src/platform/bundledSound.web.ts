import { Asset } from 'expo-asset'

export async function decodeBundled(context: BaseAudioContext, asset: number) {
  const response = await fetch(Asset.fromModule(asset).uri)
  return context.decodeAudioData(await response.arrayBuffer())
}
