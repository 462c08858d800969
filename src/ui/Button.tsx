import { useEffect } from 'react'
import { ActivityIndicator } from 'react-native'
import { recoverFocus } from '@/platform/focus'
import { tipProps } from '@/platform/hint'
import { Glyph, type GlyphName } from './Glyph'
import { themed, usePaint } from './paint'
import { Press, type PressProps } from './Press'
import { corner, space, THUMB } from './tokens'
import { Txt, type Tone } from './Txt'

const TONES = {
  main: 'onAccent',
  plain: 'ink',
  quiet: 'accentInk',
  danger: 'danger',
} satisfies Record<string, Tone>

export type ButtonKind = keyof typeof TONES

interface ButtonProps extends PressProps {
  kind?: ButtonKind
  glyph?: GlyphName
  /** What is written on it, where that is shorter than its accessible name. */
  text?: string
  busy?: boolean
}

export function Button({ kind = 'plain', glyph, text, busy, style, ...rest }: ButtonProps) {
  const styles = useStyles()
  const paint = usePaint()
  const tone = TONES[kind]
  useEffect(() => (busy ? recoverFocus : undefined), [busy])
  return (
    <Press {...rest} disabled={rest.disabled || busy} style={[styles.button, styles[kind], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={paint[tone]} />
      ) : (
        glyph && <Glyph name={glyph} size={18} tone={tone} />
      )}
      <Txt kind="label" tone={tone} style={styles.text}>
        {text ?? rest.label}
      </Txt>
    </Press>
  )
}

interface GlyphButtonProps extends PressProps {
  glyph: GlyphName
  tone?: Tone
  size?: number
  /** Drawn on a disc. */
  filled?: boolean
}

export function GlyphButton({ glyph, tone, size, filled, style, ...rest }: GlyphButtonProps) {
  const styles = useStyles()
  return (
    <Press
      {...rest}
      {...tipProps(rest.label)}
      style={[styles.round, filled && styles.plain, style]}
    >
      <Glyph name={glyph} tone={tone} size={size} />
    </Press>
  )
}

const useStyles = themed((paint) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
  text: { flexShrink: 1, textAlign: 'center' },
  main: { backgroundColor: paint.accent },
  plain: { backgroundColor: paint.fill },
  quiet: {},
  danger: { backgroundColor: paint.wash },
  round: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
}))
