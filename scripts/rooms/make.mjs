// Writes every room's impulse response into assets/rooms. Needs ffmpeg; run it with tsx.
import { execFileSync } from 'node:child_process'
import { EFFECT_PRESETS } from '../../src/effects/presets.ts'
import { RATE } from '../samples/synth.mjs'
import { impulseOf } from './impulse.mjs'

const ENCODE = `-v error -y -f f32le -ar ${RATE} -ac 2 -i - -c:a pcm_s16le -bitexact`

for (const preset of EFFECT_PRESETS) {
  const [left, right] = impulseOf(preset)
  const frames = Float32Array.from([...left].flatMap((value, at) => [value, right[at]]))
  execFileSync('ffmpeg', [...ENCODE.split(' '), `assets/rooms/${preset.id}.wav`], {
    input: Buffer.from(frames.buffer),
  })
}
