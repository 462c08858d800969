import { Text, type TextProps } from 'react-native'
import { themed } from './paint'
import { LARGEST_TEXT_SCALE, LETTERING } from './tokens'

export type Tone = 'ink' | 'muted' | 'accentInk' | 'onAccent' | 'gold' | 'danger' | 'good'

interface Props extends TextProps {
  kind?: keyof typeof LETTERING
  tone?: Tone
  /** Cuts the text with an ellipsis after this many lines. */
  lines?: number
}

export function Txt({ kind = 'body', tone = 'ink', lines, style, ...rest }: Props) {
  const styles = useStyles()
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[styles[kind], styles[tone], style]}
      {...rest}
    />
  )
}

const useStyles = themed((paint) => ({
  ...LETTERING,
  ink: { color: paint.ink },
  muted: { color: paint.muted },
  accentInk: { color: paint.accentInk },
  onAccent: { color: paint.onAccent },
  gold: { color: paint.gold },
  danger: { color: paint.danger },
  good: { color: paint.good },
}))
