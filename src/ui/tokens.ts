// The look as numbers: colours for each theme, type, corners and spacing.
import type { TextStyle } from 'react-native'
import { tint } from '@/lib/colors'

const ACCENT = '#e0654a'

const dark = {
  isLight: false,
  page: '#1b1a18',
  well: '#131211',
  sheet: '#222120',
  card: '#2a2825',
  raised: '#322f2b',
  hairline: tint('#ffffff', 0.08),
  fill: tint('#ffffff', 0.06),
  fillStrong: tint('#ffffff', 0.12),
  scrim: tint('#000000', 0.6),
  ink: '#f4f1ea',
  muted: '#aba498',
  accent: ACCENT,
  /** The accent as text, which needs more contrast than a fill does. */
  accentInk: '#f58f76',
  onAccent: '#1a1208',
  /** On a generated cover, which is dark in every theme. */
  onCover: '#fff4e6',
  wash: tint(ACCENT, 0.12),
  washStrong: tint(ACCENT, 0.22),
  gold: '#d3a262',
  danger: '#ff8f85',
  good: '#8fbf79',
  recording: '#ff3b47',
}

export type Paint = typeof dark

export const PAINTS = {
  dark,
  black: {
    ...dark,
    page: '#000000',
    well: '#000000',
    sheet: '#141312',
    card: '#1a1917',
    raised: '#242220',
  },
  light: {
    ...dark,
    isLight: true,
    page: '#f7f6f3',
    well: '#efece6',
    sheet: '#f7f6f3',
    card: '#ffffff',
    raised: '#e7e4dd',
    hairline: tint('#000000', 0.1),
    fill: tint('#000000', 0.05),
    fillStrong: tint('#000000', 0.11),
    scrim: tint('#000000', 0.4),
    ink: '#1b1916',
    muted: '#5c564d',
    accentInk: '#9e3219',
    gold: '#7a5014',
    danger: '#ab2118',
    good: '#38662a',
    recording: '#d81e2b',
  },
} satisfies Record<string, Paint>

export type PaintName = keyof typeof PAINTS

export const corner = { small: 10, row: 12, card: 16, sheet: 20, pill: 999 }
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

/** The least size of anything that can be tapped. */
export const THUMB = 44

/** How far text follows the system's size setting before layouts would break. */
export const LARGEST_TEXT_SCALE = 1.4

export const FACES = {
  medium: 'Inter_500Medium',
  strong: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'GeistMono_500Medium',
  serif: 'LibreBaskerville_400Regular',
}

export const LETTERING = {
  hero: { fontFamily: FACES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: FACES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FACES.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FACES.strong, fontSize: 14, lineHeight: 18 },
  meta: { fontFamily: FACES.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FACES.medium, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: FACES.mono, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FACES.mono, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  overline: {
    fontFamily: FACES.serif,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>
