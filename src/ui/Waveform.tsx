import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

const TALLEST = 35

interface Props {
  /** One base-36 digit a bar. Without any, a level line stands in. */
  waveform: string | null
  color: string
  width: number
  height: number
}

/** A file's outline, in as many rounded bars as fit. */
export const Waveform = memo(function Waveform({ waveform, color, width, height }: Props) {
  const levels = Array.from(waveform || '0', (digit) => parseInt(digit, 36) / TALLEST)
  const count = Math.max(1, Math.floor(width / 4))
  const bars = Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count)
    const to = Math.max(from + 1, Math.floor(((bar + 1) * levels.length) / count))
    const length = Math.max(0.1, Math.max(...levels.slice(from, to)) * (height - 2))
    return `M${((bar + 0.5) * width) / count} ${(height - length) / 2}v${length}`
  })
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={bars.join('')} stroke={color} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  )
})
