import { useWindowDimensions } from 'react-native'
import { within } from '@/lib/numbers'
import { LARGEST_TEXT_SCALE } from './tokens'

export type WidthClass = 'narrow' | 'middle' | 'wide'

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions()
  return width < 600 ? 'narrow' : width < 840 ? 'middle' : 'wide'
}

/** How much larger text is drawn, for rows of a fixed height that must grow with it. */
export const useTextScale = () => within(useWindowDimensions().fontScale, 1, LARGEST_TEXT_SCALE)
