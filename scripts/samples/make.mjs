// Synthesises the sample board's sounds into assets/samples. Needs ffmpeg; run it with tsx.
import { execFileSync } from 'node:child_process'
import { hashOf, seededRandom } from '../../src/lib/numbers.ts'
import { SOUNDS } from './sounds.mjs'
import { RATE } from './synth.mjs'

const ENCODE = `-v error -y -f f32le -ar ${RATE} -ac 1 -i - -c:a libvorbis -q:a 3 -bitexact`

for (const [name, make] of Object.entries(SOUNDS)) {
  execFileSync('ffmpeg', [...ENCODE.split(' '), `assets/samples/${name}.ogg`], {
    input: Buffer.from(make(seededRandom(hashOf(name))).buffer),
  })
}
