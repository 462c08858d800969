import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { usePaint } from './paint'
import type { Tone } from './Txt'

export type GlyphName = keyof typeof MaterialIcons.glyphMap

interface Props {
  name: GlyphName
  size?: number
  tone?: Tone
  /** In place of a tone, for the colour of a sound type. */
  color?: string
}

/** An icon. It is decoration: the control around it carries the name. */
export function Glyph({ name, size = 22, tone = 'ink', color }: Props) {
  const paint = usePaint()
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? paint[tone]} />
}
