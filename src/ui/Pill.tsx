import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Glyph, type GlyphName } from './Glyph'
import { themed } from './paint'
import { Press, type PressProps } from './Press'
import { corner, space, THUMB } from './tokens'
import { Txt } from './Txt'

interface PillProps extends PressProps {
  /** Makes it one of a set of options, and says whether it is the chosen one. */
  chosen?: boolean
  text?: string
  glyph?: GlyphName
  /** The colour of a sound type. */
  dot?: string
}

/** A chip. It looks small, but its touch area is a full thumb high. */
export function Pill({ chosen, text, glyph, dot, ...rest }: PillProps) {
  const styles = useStyles()
  const tone = chosen === false ? 'muted' : 'ink'
  return (
    <Press
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={styles.reach}
      {...rest}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
        {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
        {glyph && <Glyph name={glyph} size={16} tone={tone} />}
        <Txt kind="label" tone={tone} lines={1} style={styles.text}>
          {text ?? rest.label}
        </Txt>
      </View>
    </Press>
  )
}

/** Pills in one line that scrolls sideways, from edge to edge of the screen. */
export function PillStrip({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  )
}

/** A named set of options that wraps onto more lines. */
export function PillGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  )
}

const useStyles = themed((paint) => ({
  reach: { minHeight: THUMB, minWidth: THUMB, maxWidth: 260, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: paint.fill,
  },
  chosen: { backgroundColor: paint.washStrong, borderColor: paint.accent },
  text: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}))
