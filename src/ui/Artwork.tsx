// The generated cover of a board or playlist, and the glow that it throws on its screen.
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, Text } from 'react-native'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { blend, tint } from '@/lib/colors'
import { hashOf } from '@/lib/numbers'
import { usePaint } from './paint'
import { FACES, PAINTS } from './tokens'

const HUES = ['#c4583d', '#b98236', '#6f9148', '#2f8f84', '#3f74b0', '#7760b8', '#a84f7c']

/** The same hue for the same id, so a rename keeps it. */
export const hueFor = (id: string) => HUES[hashOf(id) % HUES.length] ?? PAINTS.dark.accent

export function Artwork({ id, name, size }: { id: string; name: string; size: number }) {
  const hue = hueFor(id)
  const [initial] = splitGraphemes(name)
  return (
    <LinearGradient
      aria-hidden
      colors={[hue, blend(hue, '#0f0c0a', 0.68)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.cover, { width: size, height: size, borderRadius: Math.min(20, size / 4.5) }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.58, lineHeight: size * 0.8 }]}
      >
        {initial?.toUpperCase()}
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
  initial: { fontFamily: FACES.serif, color: '#fff4e6', opacity: 0.6, userSelect: 'none' },
  halo: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
})
