import type { ReactNode } from 'react'
import { View } from 'react-native'
import { BarButton } from './BarButton'
import { themed } from './paint'
import { corner, space } from './tokens'

interface Props {
  allSelected: boolean
  onToggleAll: () => void
  /** A `BarButton` for each action. */
  children: ReactNode
}

/** Select all, and what can be done to the selection. */
export function BulkBar({ allSelected, onToggleAll, children }: Props) {
  return (
    <View style={useStyles().bar}>
      <BarButton
        label={allSelected ? 'Select none' : 'Select all'}
        text={allSelected ? 'None' : 'All'}
        glyph={allSelected ? 'deselect' : 'select-all'}
        onPress={onToggleAll}
      />
      {children}
    </View>
  )
}

const useStyles = themed((paint) => ({
  bar: {
    flexDirection: 'row',
    margin: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
}))
