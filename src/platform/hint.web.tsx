// A pressable that shows more than its name. In a browser, all the text inside a button counts as
// its label, which its name must contain. So the button is an empty layer under what is shown,
// touches pass through to it, and a screen reader hears the details once, as its description.
import type { MouseEvent, ReactNode } from 'react'
import { Pressable, StyleSheet, View, type PressableProps, type ViewProps } from 'react-native'

type Props = Omit<PressableProps, 'children'> & Pick<ViewProps, 'style'> & { children?: ReactNode }

const SHOWN = { display: 'contents', pointerEvents: 'none' } as const
/** Shows the press at once, as a phone does, and renders its release only after the click. */
const PROMPT = { delayPressIn: 0, delayPressOut: 1 }

// Raised while it has focus, or what is shown would cover its ring.
const layerStyle = (state: object) => [
  styles.layer,
  'focused' in state && !!state.focused && styles.raised,
]

export function HintedPressable({ accessibilityHint = '', style, children, ...rest }: Props) {
  // react-native-web drops both `accessibilityHint` and `aria-description`.
  const describe = (button: View | null) => {
    if (button instanceof Element) button.ariaDescription = accessibilityHint || null
  }
  return (
    <View style={style}>
      <Pressable ref={describe} style={layerStyle} {...PROMPT} {...rest} />
      <div aria-hidden style={SHOWN}>
        {children}
      </div>
    </View>
  )
}

export const tipProps = (name: string): object => ({
  onMouseEnter: ({ currentTarget }: MouseEvent<HTMLElement>) => (currentTarget.title = name),
})

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, borderRadius: 'inherit' },
  raised: { zIndex: 1 },
})
