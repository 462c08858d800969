// Each system's lettering, and its colours in both finishes.
import type { Finish, GameSystem } from '../systems'
import type { Face } from './fonts'

export interface Inks {
  /** The ground at the card's centre and at its edge. */
  ground: string
  edge: string
  ink: string
  muted: string
  accent: string
  second: string
}

export interface Look extends Record<Finish, Inks> {
  faces: { display: Face; body: Face; numerals: Face }
  /** Which sheet of parchment it is written on. */
  sheet: 'scorched' | 'folded' | 'stained'
}

const inks = (colors: string): Inks => {
  const [ground = '', edge = '', ink = '', muted = '', accent = '', second = ''] = colors.split(' ')
  return { ground, edge, ink, muted, accent, second }
}

// Colours run: ground, edge, ink, muted, accent, second.
export const LOOKS: Record<GameSystem, Look> = {
  dnd: {
    faces: { display: 'Cinzel_700Bold', body: 'Alegreya_500Medium', numerals: 'Cinzel_700Bold' },
    sheet: 'scorched',
    dark: inks('#2b1510 #120908 #f7ebda #c9b29b #ff7a4d #e6bc62'),
    parchment: inks('#f3e2bd #dfc28a #2a1710 #543b2a #962016 #5e3f08'),
  },
  pathfinder: {
    faces: {
      display: 'Alegreya_800ExtraBold',
      body: 'Alegreya_500Medium',
      numerals: 'Alegreya_800ExtraBold',
    },
    sheet: 'folded',
    dark: inks('#152443 #0a1020 #f3eedf #aeb9cf #edc565 #f29484'),
    parchment: inks('#f4ead2 #e2d2ac #171e33 #3f4558 #1d3a78 #8a1f24'),
  },
  coc: {
    faces: {
      display: 'IMFellEnglish_400Regular',
      body: 'IMFellEnglish_400Regular',
      numerals: 'LibreBaskerville_400Regular',
    },
    sheet: 'stained',
    dark: inks('#0f2622 #040d0b #e6ebda #a0b5a8 #7fd6ae #d2b672'),
    parchment: inks('#e6e3c6 #c6c59c #18211c #3a463d #14543f #633a17'),
  },
  oneRing: {
    faces: {
      display: 'UncialAntiqua_400Regular',
      body: 'Alegreya_500Medium',
      numerals: 'UncialAntiqua_400Regular',
    },
    sheet: 'scorched',
    dark: inks('#242715 #0f110a #f2ecd6 #bbb89a #ddb85c #a9c585'),
    parchment: inks('#f6eed8 #e6d8b3 #27231a #4d4533 #35501a #8c2f16'),
  },
  vtm: {
    faces: {
      display: 'PlayfairDisplay_700Bold',
      body: 'PlayfairDisplay_500Medium',
      numerals: 'PlayfairDisplay_700Bold',
    },
    sheet: 'stained',
    dark: inks('#170607 #040203 #f4ece6 #b9aaa6 #dc1620 #cfc4bd'),
    parchment: inks('#f1e7d8 #d9c7b2 #1c0e0e #4f3b39 #8c0710 #2e2022'),
  },
  cyberpunkRed: {
    faces: {
      display: 'ChakraPetch_700Bold',
      body: 'ChakraPetch_500Medium',
      numerals: 'ChakraPetch_700Bold',
    },
    sheet: 'folded',
    dark: inks('#14141b #07070a #f1f4f7 #a5aebc #ff4a45 #4fe0ea'),
    parchment: inks('#ece6d6 #d8cfb8 #15161b #41444d #a8120f #06505a'),
  },
  other: {
    faces: {
      display: 'Fraunces_600SemiBold',
      body: 'Inter_500Medium',
      numerals: 'Fraunces_600SemiBold',
    },
    sheet: 'folded',
    dark: inks('#22242a #101115 #f2f0eb #b0b3ba #f0b872 #94bce6'),
    parchment: inks('#f5e9d0 #e4d0a8 #22211f #4b4740 #733d08 #27496d'),
  },
}
