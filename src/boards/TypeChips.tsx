import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { UNTYPED } from '@/lib/colors'
import { GlyphButton } from '@/ui/Button'
import { Pill, PillStrip } from '@/ui/Pill'
import { space } from '@/ui/tokens'

interface Props {
  boardId: string
  types: readonly { id: string; name: string; color: string }[]
  anyUntyped: boolean
  chosen: string | null | undefined
  onChoose: (typeId: string | null | undefined) => void
}

/** Shows one type of tile at a time. */
export function TypeChips({ boardId, types, anyUntyped, chosen, onChoose }: Props) {
  const options = anyUntyped ? [...types, { ...UNTYPED, id: null }] : types
  return (
    <PillStrip>
      <View role="radiogroup" aria-label="Show" style={styles.group}>
        <Pill label="All" chosen={chosen === undefined} onPress={() => onChoose(undefined)} />
        {options.map(({ id, name, color }) => (
          <Pill
            key={id}
            label={name}
            dot={color}
            chosen={id === chosen}
            onPress={() => onChoose(id === chosen ? undefined : id)}
          />
        ))}
      </View>
      <GlyphButton
        label="Edit types"
        glyph="palette"
        size={20}
        tone="muted"
        onPress={() => router.push(`/board/${boardId}/types`)}
      />
    </PillStrip>
  )
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', gap: space.sm } })
