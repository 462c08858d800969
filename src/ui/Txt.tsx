import { Text, type TextProps } from 'react-native'
import { enlarged } from '@/platform/textSize'
import { themed } from './paint'
import { LARGEST_TEXT_SCALE, LETTERING } from './tokens'

export type Tone =
  'ink' | 'muted' | 'accentInk' | 'onAccent' | 'onCover' | 'gold' | 'danger' | 'good'

/** Spaced capitals are wide already, and would be cut short. */
const LARGEST_OVERLINE_SCALE = 1.15

interface Props extends TextProps {
  kind?: keyof typeof LETTERING
  tone?: Tone
  /** Cuts the text with an ellipsis after this many lines. */
  lines?: number
}

export function Txt({ kind = 'body', tone = 'ink', lines, style, ...rest }: Props) {
  const styles = useStyles()
  const most =
    rest.maxFontSizeMultiplier ??
    (kind === 'overline' ? LARGEST_OVERLINE_SCALE : LARGEST_TEXT_SCALE)
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={most}
      style={enlarged([styles[kind], styles[tone], style], most)}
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
  onCover: { color: paint.onCover },
  gold: { color: paint.gold },
  danger: { color: paint.danger },
  good: { color: paint.good },
}))
