/** Props that have a screen reader say `hint` after a control's name. */
export const hintProps = (hint: string | undefined): object => ({ accessibilityHint: hint })
