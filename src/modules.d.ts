// Metro turns an imported asset into a reference that expo-asset and Image can resolve.
declare module '@assets/*' {
  const asset: number
  export default asset
}

declare module 'expo-router/entry'
