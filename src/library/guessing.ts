// A first guess at a new tile's type and Loop, from where its file lay and what it is called.
import type { BuiltInType } from '@/db/defaults'
import type { SoundType } from '@/db/tables'
import { builtInAmong } from '@/db/select'
import { searchKey } from '@/lib/names'

const LONGEST_EFFECT_MS = 20_000

const anyOf = (words: string) => new RegExp(`\\b(${words.replace(/ /g, '|')})\\b`)

const AMBIENCE = 'ambi[ae]nces? ambients? amb atmos? atmospheres? soundscapes? drones?'
const ONE_SHOT = 'one.?shots? stingers? (no|non|not).?loop(ing|ed)?'
const LOOPS = anyOf(`${AMBIENCE} loops? looping looped loopable seamless`)
const PLAYS_ONCE = anyOf(ONE_SHOT)

const KINDS: [RegExp, BuiltInType][] = [
  [anyOf('music musique musik musica songs? themes? ost bgm soundtracks? scores?'), 'music'],
  [anyOf(`${ONE_SHOT} sfx fx effects? foley`), 'sfx'],
  [anyOf(AMBIENCE), 'ambient'],
]

/** In a long file these mean a background; in a short one, nothing. */
const PLACES = anyOf(
  'rain wind storm forest cave river stream ocean sea waves crowd fire campfire fireplace swamp ' +
    'jungle crickets birds market background weather',
)

export interface Clues {
  name: string
  folder: string | null
  durationMs: number
}

/** `RainLoop_02` as `rain loop 02`. */
const words = (text: string) =>
  searchKey(text.replace(/([a-z])([A-Z])|([a-zA-Z])(\d)/g, '$1$3 $2$4').replace(/_/g, ' '))

/** The name, then its folders from the nearest outward: the first to give a hint decides. */
const hintsOf = ({ name, folder }: Clues) => [name, ...(folder?.split('/').reverse() ?? [])]

export function guessLoop(clues: Clues): boolean {
  const hint = hintsOf(clues)
    .map(words)
    .find((text) => PLAYS_ONCE.test(text) || LOOPS.test(text))
  return hint !== undefined && !PLAYS_ONCE.test(hint)
}

export function guessType(clues: Clues, types: readonly SoundType[]): SoundType | undefined {
  const builtIn = (kind: BuiltInType) => builtInAmong(types, kind)
  const hints = hintsOf(clues).map(words)

  for (const [index, hint] of hints.entries()) {
    const namesake = index > 0 && types.find((type) => words(type.name) === hint)
    if (namesake) return namesake
    // A pack called "Music and SFX" says nothing about any one file.
    const [kind, another] = KINDS.filter(([pattern]) => pattern.test(hint))
    if (kind && (index === 0 || !another)) return builtIn(kind[1])
  }
  if (guessLoop(clues)) return builtIn('ambient')
  if (clues.durationMs <= LONGEST_EFFECT_MS) return builtIn('sfx')
  return builtIn(hints.some((hint) => PLACES.test(hint)) ? 'ambient' : 'music')
}
