// Everything that needs the ZIP and validation libraries, as one piece that loads on first use.
export { restore } from './restoring'
export { backUp, saveRawFiles } from './writing'
