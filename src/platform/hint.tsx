// What a control says beyond its name.

/** A pressable that shows more than its name. A phone reads it as one: the name, then the hint. */
export { MovingPressable as HintedPressable } from './moving'

/** Props that name an icon under a resting mouse. */
export const tipProps = (_name: string): object => ({})
