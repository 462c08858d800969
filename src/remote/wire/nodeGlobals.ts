// The two globals of Node that the server's packages use.
import { Buffer } from 'buffer'

globalThis.Buffer ??= Buffer
process.nextTick ??= (run: (...args: unknown[]) => void, ...args: unknown[]) =>
  queueMicrotask(() => run(...args))
