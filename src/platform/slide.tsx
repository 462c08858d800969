// Reanimated runs the slide off the JS thread.
import { MovingView } from './moving'
import type { SlideProps } from './slideShape'

const OUT = {
  from: { transform: [{ translateX: '0%' }] },
  to: { transform: [{ translateX: '100%' }] },
} as const

export function SlideOut({ style, durationMs, startMs, loop, paused }: SlideProps) {
  return (
    <MovingView
      style={[
        style,
        {
          animationName: OUT,
          animationDuration: `${durationMs}ms`,
          animationDelay: `${-Math.round(startMs)}ms`,
          animationTimingFunction: 'linear',
          animationFillMode: 'both',
          animationIterationCount: loop ? 'infinite' : 1,
          animationPlayState: paused ? 'paused' : 'running',
        },
      ]}
    />
  )
}
