// The parts of a tile that move while it plays.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { clockText } from '@/lib/wording'
import { SlideOut } from '@/platform/slide'
import { useTick } from '@/ui/useTick'

export interface Progress {
  /** Changes when the sound begins again. */
  serial: number
  readPositionMs: () => number
}

interface Props extends Progress {
  durationMs: number
  paused: boolean
}

/** Dims the waveform, and slides off it as the sound plays. Key it to restart it. */
export function Veil(props: Props & { loop: boolean; color: string }) {
  const [startMs] = useState(props.readPositionMs)
  const style = [styles.veil, { backgroundColor: props.color }]
  return <SlideOut {...props} startMs={startMs} style={style} />
}

export function TimeLeft({ durationMs, paused, readPositionMs }: Props) {
  return `−${clockText(durationMs - useTick(readPositionMs, 1000, !paused))}`
}

const styles = StyleSheet.create({ veil: { ...StyleSheet.absoluteFill, opacity: 0.62 } })
