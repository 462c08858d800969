import { View } from 'react-native'
import { within } from '@/lib/numbers'
import { themed } from './paint'

/** A progress bar; `share` runs from 0 to 1. */
export function Meter({ label, share, color }: { label: string; share: number; color?: string }) {
  const styles = useStyles()
  const percent = within(share || 0, 0, 1) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[styles.done, { width: `${percent}%` }, !!color && { backgroundColor: color }]}
      />
    </View>
  )
}

const useStyles = themed((paint) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: paint.fillStrong },
  done: { height: 8, borderRadius: 4, backgroundColor: paint.accent },
}))
