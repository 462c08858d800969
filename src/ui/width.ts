// The room that the window gives.
import { Dimensions, useWindowDimensions, type ScaledSize } from 'react-native'
import { create } from 'zustand'
import { within } from '@/lib/numbers'
import { useFontScale } from '@/platform/textSize'
import { LARGEST_TEXT_SCALE } from './tokens'

type WidthClass = 'narrow' | 'middle' | 'wide'

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions()
  return width < 600 ? 'narrow' : width < 840 ? 'middle' : 'wide'
}

/** How much larger text is drawn, for rows of a fixed height that must grow with it. */
export const useTextScale = () => within(useFontScale(), 1, LARGEST_TEXT_SCALE)

const isShort = ({ width, height }: ScaledSize) => height < 500 && width > height

/** Whether this is a phone on its side, with no height to spare. Cheap enough for every tile. */
export const useShortWindow = create<boolean>(() => isShort(Dimensions.get('window')))

Dimensions.addEventListener('change', ({ window }) =>
  useShortWindow.setState(isShort(window), true),
)
