// The few ways things move. All of them stop when the system asks for less motion.
import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'
import type { Glide } from '@/platform/moving'

export const PACE = { quick: 120, steady: 180, slow: 220 }

/** Whether Reduce Motion is on. */
export const useCalm = create<boolean>(() => false)

const setCalm = (calm: boolean) => useCalm.setState(calm, true)
void AccessibilityInfo.isReduceMotionEnabled().then(setCalm)
AccessibilityInfo.addEventListener('reduceMotionChanged', setCalm)

/** A style for a `MovingView` that eases changes of `property`. */
export const glide = (
  property: 'transform' | 'opacity' | 'backgroundColor',
  ms: number,
  easing: 'ease-out' | 'linear' = 'ease-out',
): Glide => ({
  transitionProperty: property,
  transitionDuration: `${ms}ms`,
  transitionTimingFunction: easing,
})
