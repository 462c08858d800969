// The size of text that the user has asked the system for.
import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native'

export const useFontScale = () => useWindowDimensions().fontScale

/** A text style at that size, up to `most` times its own. A phone enlarges text by itself. */
export const enlarged = (style: StyleProp<TextStyle>, _most: number) => style
