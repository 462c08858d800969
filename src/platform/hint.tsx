// A pressable that shows more than its name. A phone reads it as one thing: the name, then the hint.
export { MovingPressable as HintedPressable } from './moving'
