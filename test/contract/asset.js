// Stands in for expo-asset in a page that Metro did not build.
export const Asset = { fromModule: (uri) => ({ uri }) }
