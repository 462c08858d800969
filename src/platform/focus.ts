// Keyboard focus as screens come and go. A phone's navigator moves it by itself.

/** Call it when a screen comes to the front. */
export const focusScreen = () => {}

/** Call it after a control that may have held focus was disabled or removed. */
export const recoverFocus = () => {}
