// Writes the width of every letter of the card's fonts to assets/card/letters.json, so that the
// card fits its text the same way on every device, with nothing measured on screen.
import { readFileSync, writeFileSync } from 'node:fs'
import { openSync } from 'fontkit'

const source = readFileSync('src/sessions/card/fonts.ts', 'utf8')
/** Latin, Greek, Cyrillic, Vietnamese and punctuation. */
const isMeasured = (point) => point < 0x530 || (point >= 0x1e00 && point < 0x20d0)

const faces = {}
for (const [, face, folder] of source.matchAll(/{ (\w+) } from '(@expo-google-fonts.+)'/g)) {
  const font = openSync(`node_modules/${folder}/${face}.ttf`)
  const thousandths = (units) => Math.round((units * 1000) / font.unitsPerEm)
  const points = font.characterSet.filter(
    (point) => point >= 32 && isMeasured(point) && font.hasGlyphForCodePoint(point),
  )
  faces[face] = {
    ascent: thousandths(font.ascent),
    descent: thousandths(-font.descent),
    letters: String.fromCodePoint(...points),
    widths: points.map((point) => thousandths(font.glyphForCodePoint(point).advanceWidth)),
  }
}
writeFileSync('assets/card/letters.json', `${JSON.stringify(faces)}\n`)
