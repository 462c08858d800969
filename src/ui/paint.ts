// The current theme, and style sheets that follow it.
import { StyleSheet } from 'react-native'
import { create } from 'zustand'
import { PAINTS, type Paint, type PaintName } from './tokens'

const usePaintName = create<PaintName>(() => 'dark')

export const choosePaint = (name: PaintName) => usePaintName.setState(name, true)
export const usePaint = (): Paint => PAINTS[usePaintName()]

/** Makes a hook for styles that are built once for each theme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (paint: Paint) => Styles,
): () => Styles {
  const built = new Map<Paint, Styles>()
  const stylesFor = (paint: Paint) => {
    const styles = built.get(paint) ?? StyleSheet.create(build(paint))
    built.set(paint, styles)
    return styles
  }
  return function useStyles() {
    return stylesFor(usePaint())
  }
}
