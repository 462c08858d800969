// Not a CSS animation, which would wake the main thread at every repeat to tell React of it.
import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'
import type { SlideProps } from './slideShape'

export function SlideOut({ style, durationMs, startMs, loop, paused }: SlideProps) {
  const view = useRef<View & HTMLElement>(null)
  const atMs = useRef(startMs)

  useLayoutEffect(() => {
    const slide = view.current!.animate(
      { transform: ['none', 'translateX(100%)'] },
      { duration: durationMs, iterations: loop ? Infinity : 1, fill: 'both' },
    )
    if (paused) slide.pause()
    slide.currentTime = atMs.current
    return () => {
      atMs.current = Number(slide.currentTime)
      slide.cancel()
    }
  }, [durationMs, loop, paused])

  return <View ref={view} style={style} />
}
