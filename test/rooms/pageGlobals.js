// What the page of the room cases has in place of Node and Metro.
export { Buffer } from 'buffer'

export const Asset = { fromModule: (uri) => ({ uri }) }
