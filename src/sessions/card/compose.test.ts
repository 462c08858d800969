import fc from 'fast-check'
import { contrast } from '@/lib/colors'
import { figuresOf, STRETCHES } from '../figures'
import { LEFT, RIGHT } from './blocks'
import { composeCard } from './compose'
import { contentOf, fileNameOf } from './content'
import { widthOf } from './lettering'
import { LOOKS } from './looks'

const SYSTEMS = Object.keys(LOOKS)

function cardOf(sounds, values) {
  const plays = sounds.map(([soundName, typeName, count, stretch], at) => ({
    ...{ soundId: `${at}`, soundName, typeName, typeColor: '#e8d15a' },
    ...{ times: Array(count).fill(stretch), sequences: Array(count).fill(at) },
  }))
  const session = { system: 'dnd', finish: 'dark', startedAt: 0, endedAt: 9e6, utcOffsetMinutes: 0 }
  return contentOf({ ...session, ...values }, 'Crypt Campaign', figuresOf(plays, 0, STRETCHES))
}

const name = (most) =>
  fc
    .array(fc.constantFrom(...'Waeinrst  Ж竜', '🧙‍♂️'), { maxLength: most - 1, size: 'max' })
    .map((letters) => `M${letters.join('')}`.replace(/ +/g, ' ').trim())

const anyCard = fc
  .tuple(
    fc.array(fc.tuple(name(40), name(30), fc.integer({ min: 1, max: 20_000 }), fc.nat(47))),
    fc.record({
      system: fc.constantFrom(...SYSTEMS),
      title: name(60),
      systemOtherName: name(40),
      endedAt: fc.nat(2e9),
    }),
  )
  .map(([sounds, values]) => cardOf(sounds, values))

function extentOf(words) {
  const width = widthOf(words.text, words)
  const left = words.x - width * ({ right: 1, center: 0.5 }[words.anchor] ?? 0)
  const { baseline, size } = words
  return { left, right: left + width, top: baseline - size * 0.72, foot: baseline + size * 0.18 }
}

test('whatever it says, no text is small, leaves the frame or touches other text', () =>
  fc.assert(
    fc.property(anyCard, (card) => {
      const { words, marks } = composeCard(card)
      const extents = words.map(extentOf)
      const touching = (a, b) =>
        a !== b && a.left < b.right && b.left < a.right && a.top < b.foot && b.top < a.foot
      expect(words.slice(0, -1).filter(({ size }) => size < 40)).toEqual([])
      expect(extents.filter(({ left, right }) => left < LEFT - 1 || right > RIGHT + 1)).toEqual([])
      expect(extents.filter((a) => extents.some((b) => touching(a, b)))).toEqual([])
      expect(marks.some(({ d }) => /NaN|Infinity/.test(d))).toBe(false)
    }),
    { seed: 6, numRuns: 40 },
  ))

test.each(SYSTEMS)('%s is drawn from the plays, and its text can be read', (system) => {
  const drawn = (stretch) => composeCard(cardOf([['Bell', 'SFX', 3, stretch]], { system })).marks
  expect(drawn(3)).toEqual(drawn(3))
  expect(drawn(3)).not.toEqual(drawn(40))
  for (const finish of ['dark', 'parchment']) {
    const { words } = composeCard(cardOf([['Bell', 'SFX', 3, 0]], { system, finish }))
    for (const { color, size } of words) {
      expect(contrast(color, LOOKS[system][finish].ground)).toBeGreaterThan(size > 80 ? 3 : 4.49)
    }
  }
})

test('a title that the face cannot spell changes face whole, but not for an emoji', () => {
  const faceOf = (title) => composeCard(cardOf([], { title })).words[2].face
  expect(['Crypt 🐉', 'Crypt Тайна', 'Crypt 竜'].map(faceOf)).toEqual([
    'Cinzel_700Bold',
    'Alegreya_800ExtraBold',
    'Inter_500Medium',
  ])
})

test('a hidden row gives way to the next, and its plays still count', () => {
  const sounds = [...'abcdef'].map((each, at) => [each, 'SFX', 9 - at, 0])
  const card = cardOf(sounds, { cardNames: { 0: null, 1: '???' } })
  expect(card.top.map((sound) => sound.name)).toEqual(['???', 'c', 'd', 'e', 'f'])
  expect(card.plays).toBe(39)
})

test('a title is never a path', () => {
  expect(fileNameOf(cardOf([], { title: '../Forêt: 100%?' }))).toBe('Forêt 100 1 Jan 1970.png')
})
