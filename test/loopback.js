import { randomInt } from 'node:crypto'

/**
 * A loopback address that no other test has, so that each can hold Remote's fixed ports. macOS
 * answers on one loopback address only.
 */
export const ownLoopback = () =>
  process.platform === 'darwin'
    ? '127.0.0.1'
    : `127.${randomInt(1, 255)}.${randomInt(256)}.${randomInt(1, 255)}`
