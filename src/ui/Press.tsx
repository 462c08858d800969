import { startTransition, useState, type ReactNode } from 'react'
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { HintedPressable } from '@/platform/hint'
import { keyProps, type KeyHandler } from '@/platform/keys'
import { MovingPressable } from '@/platform/moving'
import { glide, PACE, useCalm } from './motion'

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string
  /**
   * Whatever it shows beyond its name. Where that comes and goes, pass '' for none: going from no
   * hint to one mounts it afresh, which loses focus.
   */
  accessibilityHint?: string
  onPress: () => void
  onKey?: KeyHandler
  /** Dims without shrinking, for rows as wide as the screen. */
  flat?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const SPRING = glide('transform', PACE.quick)

/** Anything that can be tapped: named, reachable by keyboard, and visibly pressed. */
export function Press(props: PressProps) {
  const { label, role = 'button', flat, style, onPress, onPressIn, onKey, ...rest } = props
  const [held, setHeld] = useState(false)
  const calm = useCalm()
  const Frame = rest.accessibilityHint === undefined ? MovingPressable : HintedPressable

  const handleKey: KeyHandler = (key, modifiers) => {
    // Only buttons answer Space by themselves.
    if (key !== ' ' || role === 'button' || rest.disabled) return onKey?.(key, modifiers) ?? false
    onPress()
    return true
  }

  return (
    <Frame
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={(event) => {
        onPressIn?.(event)
        setHeld(true)
      }}
      // The release comes just before the press, which must not wait for this render.
      onPressOut={() => startTransition(() => setHeld(false))}
      style={[
        style,
        SPRING,
        held && styles.dimmed,
        held && !flat && !calm && styles.shrunk,
        rest.disabled && styles.disabled,
      ]}
      {...keyProps(handleKey)}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
})
