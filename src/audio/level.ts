// A stereo gain that can set off from wherever it is. It keeps its own account of its course,
// because `AudioParam.value` lags behind a ramp and the phone ignores a value that is merely set.
import type { AudioPlatform } from './platform'
import type { Seconds } from './types'

export interface Point {
  time: Seconds
  value: number
}

export interface Level {
  node: GainNode
  /** Leaves its present course for straight lines through `points`. */
  follow(points: Point[]): void
  glide(to: number, over: Seconds): void
}

/** Any change takes at least this long, so that it does not click. */
export const SHORTEST_RAMP: Seconds = 0.008

function valueAt(course: Point[], time: Seconds) {
  const next = course.findIndex((point) => point.time > time)
  const [from, to] = next < 0 ? [course.at(-1)!] : [course[Math.max(0, next - 1)]!, course[next]]
  if (!to || to === from) return from.value
  return from.value + ((to.value - from.value) * (time - from.time)) / (to.time - from.time)
}

export function createLevel({ context, createGain }: AudioPlatform, value: number): Level {
  const node = createGain(value)
  const { gain } = node
  let course: Point[] = [{ time: 0, value }]

  function follow(points: Point[]) {
    const time = context.currentTime
    const here = { time, value: valueAt(course, time) }
    // Firefox cannot hold; the value that is set next does the same.
    if (typeof gain.cancelAndHoldAtTime === 'function') gain.cancelAndHoldAtTime(time)
    else gain.cancelScheduledValues(time)
    gain.setValueAtTime(here.value, time)
    for (const point of points) gain.linearRampToValueAtTime(point.value, point.time)
    course = [here, ...points]
  }

  return {
    node,
    follow,
    glide: (to, over) =>
      follow([{ time: context.currentTime + Math.max(over, SHORTEST_RAMP), value: to }]),
  }
}
