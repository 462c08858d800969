// Sums on #rrggbb colours, and the palette of sound types.

export const TYPE_COLORS = {
  Red: '#ef6461',
  Orange: '#f2a03d',
  Yellow: '#e8d15a',
  Lime: '#a9d15c',
  Green: '#5cc26b',
  Teal: '#2ec4b6',
  Sky: '#5bb8f0',
  Blue: '#6f8ff5',
  Violet: '#a996ff',
  Magenta: '#dd7be0',
  Pink: '#f58fb4',
  Sand: '#c9a98a',
}

/** What stands in for the type of a sound that has none. */
export const UNTYPED = { name: 'Untyped', color: '#99948b' }

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))
const byte = (value: number) => Math.round(value).toString(16).padStart(2, '0')

export const tint = (hex: string, opacity: number) => `${hex}${byte(opacity * 255)}`

/** `from` at 0 and `to` at 1. */
export function blend(from: string, to: string, amount: number): string {
  const target = channels(to)
  const mixed = channels(from).map((value, i) => value + ((target[i] ?? 0) - value) * amount)
  return `#${mixed.map(byte).join('')}`
}

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = channels(hex).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** The WCAG ratio, from 1 to 21. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** `color`, made only as much darker or lighter as it takes to stand out on `ground`. */
export function legibleOn(ground: string, color: string, ratio = 4.5): string {
  const toward = luminance(ground) > 0.18 ? '#000000' : '#ffffff'
  for (let amount = 0; amount < 1; amount += 0.05) {
    const candidate = blend(color, toward, amount)
    if (contrast(candidate, ground) >= ratio) return candidate
  }
  return toward
}
