// Views whose `transition*` styles animate off the JS thread: through Reanimated on a phone, and as
// plain CSS in the browser.
import { Pressable, type ViewStyle } from 'react-native'
import Animated, { type CSSStyle, type CSSTransitionProperties } from 'react-native-reanimated'

export const MovingView = Animated.View
export const MovingPressable = Animated.createAnimatedComponent(Pressable)

export type Glide = CSSTransitionProperties<ViewStyle>

/** How a screen appears. On a phone the native stack does it. */
export const arrival: ViewStyle = {}

/** Keyframes that slide a view out by its own width, for `animationDuration` and its kin to time. */
export const slideOut: CSSStyle<ViewStyle> = {
  animationName: {
    from: { transform: [{ translateX: '0%' }] },
    to: { transform: [{ translateX: '100%' }] },
  },
}
