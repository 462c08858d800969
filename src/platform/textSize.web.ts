// react-native-web ignores the browser's font size setting, so it is applied here.
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native'

const USUAL_PIXELS = 16
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PIXELS

export const useFontScale = () => SCALE

export function enlarged(style: StyleProp<TextStyle>, most: number): StyleProp<TextStyle> {
  if (SCALE <= 1) return style
  const grown = (size?: number) => size && size * Math.min(SCALE, most)
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  return [style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) }]
}
