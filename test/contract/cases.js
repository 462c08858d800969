// One contract for every engine. A case takes a rig:
//   engine                the SoundEngine under test, with JavaScript's timers frozen
//   store(name, bytes)    puts a file in the audio folder
//   carried(name)         the bytes of a file in ./files
//   render(seconds)       moves the audio clock on, and resolves to the left channel
//   census()              how many nodes are alive
import { SOUND_CASES } from './soundCases'
import { STATE_CASES } from './stateCases'

export const CASES = { ...STATE_CASES, ...SOUND_CASES }

/** Each case runs with its short sounds decoded, and again with them streamed like long ones. */
export const MODES = {
  decoded: undefined,
  streamed: { oneShotMs: 0, loopMs: 0, waitMs: 0, bytes: 0 },
}
