import { StyleSheet, type ViewStyle } from 'react-native'

export { Pressable as MovingPressable, View as MovingView } from 'react-native'

export const { arrival } = StyleSheet.create({
  arrival: {
    animationKeyframes: [{ from: { opacity: 0, transform: 'translateY(12px)' } }],
    animationDuration: '200ms',
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
})
