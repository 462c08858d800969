// What a screen shows in place of its content: nothing yet, a failure, or a wait.
import type { ReactNode } from 'react'
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native'
import { Glyph, type GlyphName } from './Glyph'
import { themed, usePaint } from './paint'
import { space } from './tokens'
import { Txt } from './Txt'
import { useShortWindow, useTextScale } from './width'

interface Props {
  glyph: GlyphName
  title: string
  /** Says what to do next. */
  message: string
  /** Buttons. */
  children?: ReactNode
}

/** Below it, the picture would push the buttons out of sight. */
const LEAST_HEIGHT_FOR_PICTURE = 640

export function Blank({ glyph, title, message, children }: Props) {
  const styles = useStyles()
  const short = useShortWindow()
  const roomy = useWindowDimensions().height / useTextScale() >= LEAST_HEIGHT_FOR_PICTURE
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      {roomy && (
        <View style={styles.ring}>
          <View style={styles.disc}>
            <Glyph name={glyph} size={32} tone="accentInk" />
          </View>
        </View>
      )}
      <Txt kind="title" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Txt>
      <Txt kind="meta" tone="muted" style={styles.text}>
        {message}
      </Txt>
      <View style={[styles.actions, short && styles.inRow]}>{children}</View>
    </ScrollView>
  )
}

export function Busy({ label }: { label: string }) {
  const { accent } = usePaint()
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label={label} color={accent} />
      <Txt kind="meta" tone="muted" aria-hidden>
        {label}
      </Txt>
    </View>
  )
}

const useStyles = themed((paint) => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  ring: {
    padding: 10,
    marginBottom: space.sm,
    borderRadius: 60,
    borderWidth: 1,
    borderColor: paint.washStrong,
  },
  disc: { padding: 20, borderRadius: 50, backgroundColor: paint.wash },
  text: { maxWidth: 320, textAlign: 'center' },
  inRow: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: space.sm, marginTop: space.md },
}))
