// Views whose `transition*` styles animate off the JS thread: through Reanimated on a phone, and as
// plain CSS in the browser.
import { Pressable, type ViewStyle } from 'react-native'
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated'

export const MovingView = Animated.View
export const MovingPressable = Animated.createAnimatedComponent(Pressable)

export type Glide = CSSTransitionProperties<ViewStyle>

/** How a screen appears. On a phone the native stack does it. */
export const arrival: ViewStyle = {}
