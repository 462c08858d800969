/** Decodes a sound that ships with the app, at the context's rate. */
export const decodeBundled = (context: BaseAudioContext, asset: number): Promise<AudioBuffer> =>
  // The phone's context finds an asset by itself, in a release build or on the dev server.
  context.decodeAudioData(asset as unknown as ArrayBuffer)
