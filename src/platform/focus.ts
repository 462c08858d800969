// Keyboard focus as screens come and go. A phone's navigator moves it by itself.

/** Call it when a screen comes to the front. */
export const focusScreen = () => {}

/** Call it when a control that may have lost focus can hold it again. */
export const recoverFocus = () => {}
