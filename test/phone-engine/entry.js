// The app's own way from a file to the speaker.
export { IMPULSES } from '@/effects/impulses'
export { identify } from '@/formats/identify'
export { openEngine } from '../contract/phoneEntry'
