// The generated cover of a board or playlist, and the glow that it throws on its screen.
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, Text } from 'react-native'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { blend, legibleOn, tint } from '@/lib/colors'
import { hashOf } from '@/lib/numbers'
import { usePaint } from './paint'
import { corner, FACES, PAINTS } from './tokens'

const HUES = ['#c4583d', '#b98236', '#6f9148', '#2f8f84', '#3f74b0', '#7760b8', '#a84f7c']

const INK = PAINTS.dark.onCover
const SHADE = '#0f0c0a'

function initialOf(name: string) {
  const [initial] = splitGraphemes(name)
  return initial?.toUpperCase()
}

/** The same hue for the same id, so a rename keeps it. */
export const hueFor = (id: string) => HUES[hashOf(id) % HUES.length] ?? PAINTS.dark.accent

export function Artwork({ id, name, size }: { id: string; name: string; size: number }) {
  const hue = hueFor(id)
  return (
    <LinearGradient
      aria-hidden
      colors={[hue, blend(hue, SHADE, 0.68)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.cover, { width: size, height: size, borderRadius: Math.min(20, size / 4.5) }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.58, lineHeight: size * 0.8 }]}
      >
        {initialOf(name)}
      </Text>
    </LinearGradient>
  )
}

/** The cover as the ground of a card, dark enough to write on. */
export function Jacket({ id, name }: { id: string; name: string }) {
  const hue = legibleOn(INK, hueFor(id), 5.5)
  return (
    <LinearGradient
      aria-hidden
      colors={[hue, blend(hue, SHADE, 0.6)]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      style={styles.jacket}
    >
      <Text allowFontScaling={false} style={[styles.initial, styles.watermark]}>
        {initialOf(name)}
      </Text>
    </LinearGradient>
  )
}

export function Halo({ hue }: { hue: string }) {
  const strength = usePaint().isLight ? 0.16 : 0.24
  return (
    <LinearGradient
      colors={[tint(hue, strength), tint(hue, strength / 3), tint(hue, 0)]}
      style={styles.halo}
    />
  )
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { fontFamily: FACES.serif, color: INK, opacity: 0.6, userSelect: 'none' },
  jacket: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: corner.sheet },
  watermark: {
    position: 'absolute',
    right: 28,
    bottom: -52,
    fontSize: 160,
    lineHeight: 200,
    opacity: 0.1,
  },
  halo: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
})
