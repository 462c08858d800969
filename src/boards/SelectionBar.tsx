// The actions for many selected tiles.
import { View } from 'react-native'
import { readRows, save } from '@/db/catalog'
import { patch } from '@/db/changes'
import { boardsOf, playersOf, typesOf } from '@/db/select'
import { UNTYPED } from '@/lib/colors'
import { countText } from '@/lib/wording'
import { Artwork } from '@/ui/Artwork'
import { showMenu } from '@/ui/ask'
import { BarButton } from '@/ui/BarButton'
import { notify } from '@/ui/notices'
import { themed } from '@/ui/paint'
import { corner, space } from '@/ui/tokens'
import { copiesOfTiles } from './copies'
import { select } from './selection'
import { Swatch } from './Swatch'
import { deleteTiles } from './tileActions'

interface Props {
  boardId: string
  selected: ReadonlySet<string>
  visible: readonly string[]
}

export function SelectionBar({ boardId, selected, visible }: Props) {
  const styles = useStyles()
  const overline = countText(selected.size, 'player')
  const everything = visible.every((id) => selected.has(id))
  const none = selected.size === 0
  const players = () => playersOf(readRows(), boardId).filter(({ id }) => selected.has(id))

  const finish = (message: string) => (stored: boolean) => {
    if (!stored) return
    select(null)
    notify(message)
  }

  const retype = () =>
    showMenu(
      { overline, title: 'Change type to' },
      [...typesOf(readRows(), boardId), { ...UNTYPED, id: null }].map(({ id, name, color }) => ({
        label: name,
        lead: <Swatch color={color} />,
        run: () =>
          save([patch('players', [...selected], { typeId: id })]).then(
            finish(`Changed ${overline} to ${name}.`),
          ),
      })),
    )

  const copy = () =>
    showMenu(
      { overline, title: 'Copy to' },
      boardsOf(readRows()).map(({ id, name }) => ({
        label: name,
        detail: id === boardId ? 'This board' : undefined,
        lead: <Artwork id={id} name={name} size={32} />,
        run: () =>
          save((catalog) => copiesOfTiles(catalog, players(), id)).then(
            finish(`Copied ${overline} to “${name}”.`),
          ),
      })),
    )

  return (
    <View style={styles.bar}>
      <BarButton
        label={everything ? 'Select none' : 'Select all'}
        text={everything ? 'None' : 'All'}
        glyph={everything ? 'deselect' : 'select-all'}
        onPress={() => select(everything ? [] : [...selected, ...visible])}
      />
      <BarButton
        label="Change type"
        text="Type"
        glyph="label-outline"
        disabled={none}
        onPress={retype}
      />
      <BarButton
        label="Copy to board"
        text="Copy"
        glyph="content-copy"
        disabled={none}
        onPress={copy}
      />
      <BarButton
        label="Delete selected"
        text="Delete"
        glyph="delete-outline"
        disabled={none}
        onPress={() => void deleteTiles(players(), () => select(null))}
      />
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
