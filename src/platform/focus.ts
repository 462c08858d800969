// Keyboard focus as screens come and go. A phone's navigator moves it by itself.

/** Call it when a screen comes to the front, and what it returns when the screen leaves it. */
export const focusScreen = (_screen: unknown) => () => {}

/** Call it after a control that may have held focus was disabled or removed. */
export const recoverFocus = () => {}
