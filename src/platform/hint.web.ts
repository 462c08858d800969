// react-native-web drops both `accessibilityHint` and `aria-description`.
export const hintProps = (hint: string | undefined): object => ({
  ref(element: Element | null) {
    if (hint) element?.setAttribute('aria-description', hint)
    else element?.removeAttribute('aria-description')
  },
})
