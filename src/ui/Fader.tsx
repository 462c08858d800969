import { useEffect, useMemo, useRef, useState } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { within } from '@/lib/numbers'
import { keyProps } from '@/platform/keys'
import { themed, usePaint } from './paint'
import { corner, THUMB } from './tokens'
import { Txt } from './Txt'

interface FaderProps {
  label: string
  value: number
  min?: number
  max?: number
  step?: number
  /** How far an arrow key or a screen reader's swipe moves it. A twentieth by default. */
  keyStep?: number
  /** The value in words, as shown and spoken. */
  describe?: (value: number) => string
  /** Every value on the way, for what is heard live. */
  onChange?: (value: number) => void
  /** The value it was let go at. */
  onRelease?: (value: number) => void
  color?: string
  /** A thick bar with no knob, for seeking. */
  thick?: boolean
  style?: StyleProp<ViewStyle>
}

const KNOB = 16
const SLOP = 6
const SLOWEST_TAP_MS = 2000
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }]

interface Slide {
  /** The finger is `x` from the left edge; `last` says that it has lifted. */
  at(x: number, last: boolean): void
}

/** Takes sideways drags and taps, and leaves upright drags to whatever scrolls. */
function slideGesture(slide: { current: Slide | null }) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onUpdate(({ x }) => slide.current?.at(x, false))
    .onEnd(({ x }) => slide.current?.at(x, true))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .maxDuration(SLOWEST_TAP_MS)
    .onEnd(({ x }, tapped) => tapped && slide.current?.at(x, true))
  return Gesture.Race(drag, tap)
}

/** A slider. */
export function Fader(props: FaderProps) {
  const { label, min = 0, max = 100, step = 1, describe, onChange, onRelease, thick } = props
  const { keyStep = Math.max(step, (max - min) / 20) } = props
  const styles = useStyles()
  const { accent } = usePaint()
  const [dragged, setDragged] = useState<number | null>(null)
  const value = dragged ?? props.value
  const width = useRef(0)
  const slide = useRef<Slide>(null)

  const set = (wanted: number, last = true) => {
    const next = within(Math.round(wanted / step) * step, min, max)
    if (next !== value) onChange?.(next)
    if (last) onRelease?.(next)
    setDragged(last ? null : next)
  }

  useEffect(() => {
    const inset = thick ? 0 : KNOB / 2
    slide.current = {
      at: (x, last) => set(min + ((x - inset) / (width.current - 2 * inset)) * (max - min), last),
    }
  })
  // eslint-disable-next-line react-hooks/refs -- read only when a finger moves
  const gesture = useMemo(() => slideGesture(slide), [])

  const handleKey = (key: string) => {
    const up = value + keyStep
    const down = value - keyStep
    const targets = { ArrowRight: up, ArrowUp: up, ArrowLeft: down, ArrowDown: down }
    const target = ({ ...targets, Home: min, End: max } as Record<string, number>)[key]
    if (target !== undefined) set(target)
    return target !== undefined
  }

  const filled = `${within((value - min) / (max - min || 1), 0, 1) * 100}%` as const
  const color = { backgroundColor: props.color ?? accent }
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // Not role="slider", which VoiceOver cannot adjust. The browser reads this as one.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={describe?.(value)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          handleKey(nativeEvent.actionName === 'increment' ? 'ArrowUp' : 'ArrowDown')
        }
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        style={[styles.reach, props.style]}
        {...keyProps(handleKey)}
      >
        <View style={thick ? styles.bar : styles.rail}>
          <View style={[styles.filled, color, { width: filled }]} />
          {!thick && <View style={[styles.knob, color, { left: filled }]} />}
        </View>
      </View>
    </GestureDetector>
  )
}

/** A slider under its name and value. `title` stands in where the accessible name is longer. */
export function TitledFader({ title, ...props }: FaderProps & { title?: string }) {
  const styles = useStyles()
  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <Txt kind="label" lines={1} style={styles.title}>
          {title ?? props.label}
        </Txt>
        <Txt kind="mono" tone="muted">
          {props.describe?.(props.value) ?? props.value}
        </Txt>
      </View>
      <Fader {...props} />
    </View>
  )
}

const useStyles = themed((paint) => ({
  reach: { height: THUMB, justifyContent: 'center', borderRadius: corner.small, cursor: 'pointer' },
  rail: {
    height: 4,
    marginHorizontal: KNOB / 2,
    borderRadius: 2,
    backgroundColor: paint.fillStrong,
    pointerEvents: 'none',
  },
  bar: {
    height: 22,
    borderRadius: 11,
    overflow: 'hidden',
    backgroundColor: paint.fillStrong,
    pointerEvents: 'none',
  },
  filled: { height: '100%', borderRadius: 2 },
  knob: {
    position: 'absolute',
    top: 2 - KNOB / 2,
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: KNOB / 2,
  },
  heading: { flexDirection: 'row', gap: 12, marginBottom: -6 },
  title: { flex: 1 },
}))
