import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { WIDEST_TRAY } from '@/platform/trayShape'
import { feel } from '@/ui/feel'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useLatest } from '@/ui/useLatest'
import { useTextScale } from '@/ui/width'
import { EFFECT_PRESETS } from './presets'

const CELLS = [
  { id: null, name: 'None', detail: 'Dry' },
  ...EFFECT_PRESETS.map(({ id, name, decaySec }) => ({ id, name, detail: `${decaySec} s` })),
]

interface Props {
  chosen: string | null
  onChoose: (effectId: string | null) => void
}

type CellProps = (typeof CELLS)[number] & Pick<Props, 'onChoose'> & { chosen: boolean }

// A room loads between renders, so a choice must not redraw them all.
const RoomCell = memo(function RoomCell({ id, name, detail, chosen, onChoose }: CellProps) {
  const styles = useStyles()
  return (
    <Press
      role="radio"
      label={name}
      accessibilityHint={detail}
      aria-checked={chosen}
      style={[styles.cell, chosen && styles.chosen]}
      onPress={() => {
        feel('choose')
        onChoose(id)
      }}
    >
      <Txt kind="label" lines={1}>
        {name}
      </Txt>
      <View style={styles.foot}>
        <Txt kind="caption" tone="muted">
          {detail}
        </Txt>
        {chosen && <Glyph name="check" size={14} tone="accentInk" />}
      </View>
    </Press>
  )
})

/** None and every room, each with how long it rings. */
export function RoomGrid({ chosen, onChoose }: Props) {
  const styles = useStyles()
  const choose = useLatest(onChoose)
  const room = Math.min(useWindowDimensions().width, WIDEST_TRAY) / useTextScale()
  const columns = room < 360 ? 2 : room < 560 ? 3 : 4
  return (
    <View role="radiogroup" aria-label="Room" style={styles.grid}>
      {CELLS.map((cell) => (
        <View
          key={cell.name}
          style={[styles.slot, { width: `${Math.floor(1000 / columns) / 10}%` }]}
        >
          <RoomCell {...cell} chosen={cell.id === chosen} onChoose={choose} />
        </View>
      ))}
    </View>
  )
}

const useStyles = themed((paint) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.lg - 3 },
  slot: { padding: 3 },
  cell: {
    paddingVertical: 7,
    paddingHorizontal: space.sm,
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  chosen: { backgroundColor: paint.washStrong, borderColor: paint.accent },
  foot: {
    minHeight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}))
