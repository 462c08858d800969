// The sheet that adds a sound type, or renames, recolours or deletes one.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { readRows, save } from '@/db/catalog'
import { drop, patch, put } from '@/db/changes'
import { NAME_LIMITS } from '@/db/defaults'
import { playersOf, typesOf } from '@/db/select'
import type { SoundType } from '@/db/tables'
import { TYPE_COLORS, UNTYPED } from '@/lib/colors'
import { foldCase } from '@/lib/names'
import { countText } from '@/lib/wording'
import { confirmLoss, NameTray } from '@/ui/ask'
import { Button } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { Press } from '@/ui/Press'
import { space } from '@/ui/tokens'
import { openTray } from '@/ui/trays'
import { newType, sortOrderAfter } from './rows'
import { Swatch } from './Swatch'
import { freeColor, typeNameProblem } from './typeRules'

async function deleteType({ id, boardId, name }: SoundType) {
  const count = playersOf(readRows(), boardId).filter(({ typeId }) => typeId === id).length
  const message = `${countText(count, 'player')} will move to “${UNTYPED.name}”. No sound is deleted.`
  if (await confirmLoss(`Delete “${name}”?`, message)) await save([drop('soundTypes', id)])
}

interface Props {
  boardId: string
  type?: SoundType
  close: (createdId?: string) => void
}

function TypeTray({ boardId, type, close }: Props) {
  const [others] = useState(() => typesOf(readRows(), boardId).filter(({ id }) => id !== type?.id))
  const [color, setColor] = useState(type?.color ?? freeColor(others))

  const submit = async (name: string) => {
    if (type)
      return save([patch('soundTypes', type.id, { name, color, foldedName: foldCase(name) })])
    const created = newType(boardId, name, color, sortOrderAfter(others))
    const stored = await save([put('soundTypes', [created])])
    if (stored) close(created.id)
    return stored
  }

  return (
    <NameTray
      overline="Sound type"
      title={type ? type.name : 'New type'}
      placeholder="Weather"
      action="Save"
      initial={type?.name}
      limit={NAME_LIMITS.type}
      check={(name) => typeNameProblem(name, others)}
      submit={submit}
      onClose={() => close()}
    >
      <View role="radiogroup" aria-label="Colour" style={styles.palette}>
        {Object.entries(TYPE_COLORS).map(([label, hex]) => (
          <Press
            key={hex}
            role="radio"
            label={label}
            aria-checked={hex === color}
            style={styles.choice}
            onPress={() => setColor(hex)}
          >
            <Swatch color={hex} size={38}>
              {hex === color && <Glyph name="check" tone="onAccent" />}
            </Swatch>
          </Press>
        ))}
      </View>
      {type && !type.builtIn && (
        <Button
          kind="danger"
          label="Delete"
          glyph="delete-outline"
          onPress={() => {
            close()
            void deleteType(type)
          }}
        />
      )}
    </NameTray>
  )
}

/** Resolves to the id of a type that was added. */
export const editType = (boardId: string, type?: SoundType) =>
  openTray<string>((close) => <TypeTray boardId={boardId} type={type} close={close} />)

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { width: '16.66%', alignItems: 'center', paddingVertical: space.xs },
})
