import { View } from 'react-native'
import { Glyph, type GlyphName } from './Glyph'
import { themed } from './paint'
import { Press, type PressProps } from './Press'
import { corner } from './tokens'
import { Txt } from './Txt'

interface Props extends PressProps {
  glyph: GlyphName
  text: string
  lit?: boolean
}

/** An icon over a word, for the tab bar and the board's bottom bar. */
export function BarButton({ glyph, text, lit, style, ...rest }: Props) {
  const styles = useStyles()
  const tone = lit ? 'accentInk' : 'muted'
  return (
    <Press style={[styles.button, style]} {...rest}>
      <View style={[styles.lozenge, lit && styles.lit]}>
        <Glyph name={glyph} tone={tone} />
      </View>
      <Txt kind="caption" tone={tone} lines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
        {text}
      </Txt>
    </Press>
  )
}

const useStyles = themed((paint) => ({
  button: {
    flex: 1,
    minWidth: 56,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: corner.row,
  },
  lozenge: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  lit: { borderRadius: 15, backgroundColor: paint.washStrong },
  text: { maxWidth: '100%' },
}))
