// The actions for many selected tiles.
import { readRows, save } from '@/db/catalog'
import { patch } from '@/db/changes'
import { boardsOf, playersOf } from '@/db/select'
import { countText } from '@/lib/wording'
import { Artwork } from '@/ui/Artwork'
import { showMenu } from '@/ui/ask'
import { BarButton } from '@/ui/BarButton'
import { BulkBar } from '@/ui/BulkBar'
import { notify } from '@/ui/notices'
import { copiesOfTiles } from './copies'
import { select } from './selection'
import { deleteTiles } from './tileActions'
import { showTypeMenu } from './typeMenu'

interface Props {
  boardId: string
  selected: ReadonlySet<string>
  visible: readonly string[]
}

export function SelectionBar({ boardId, selected, visible }: Props) {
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
    showTypeMenu({ overline, boardId }, ({ id, name }) =>
      save([patch('players', [...selected], { typeId: id })]).then(
        finish(`Changed ${overline} to ${name}.`),
      ),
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
    <BulkBar
      allSelected={everything}
      onToggleAll={() => select(everything ? [] : [...selected, ...visible])}
    >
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
    </BulkBar>
  )
}
