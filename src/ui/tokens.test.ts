import { contrast, legibleOn, TYPE_COLORS } from '@/lib/colors'
import { PAINTS } from './tokens'

const INKS = ['ink', 'muted', 'accentInk', 'gold', 'danger', 'good']
const GROUNDS = ['page', 'well', 'sheet', 'card', 'raised']

test('contrast is the WCAG ratio', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21)
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 1)
})

test.each(Object.entries(PAINTS))('all text in the %s theme has a contrast of 4.5', (_, paint) => {
  const pairs = [
    ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
    ['onAccent', 'accent'],
  ]
  expect(pairs.filter(([ink, ground]) => contrast(paint[ink], paint[ground]) < 4.5)).toEqual([])
})

test.each(Object.entries(TYPE_COLORS))(
  '%s is itself on a dark card, and legible on a light one',
  (_, color) => {
    expect(legibleOn(PAINTS.dark.card, color)).toBe(color)
    expect(contrast(legibleOn(PAINTS.light.card, color), PAINTS.light.card)).toBeGreaterThanOrEqual(
      4.5,
    )
  },
)
