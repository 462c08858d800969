// A sheet that asks which board or playlist some sounds should go to.
import { readRows } from '@/db/catalog'
import { boardsOf, playlistsOf } from '@/db/select'
import { useLive } from '@/playback/live'
import { Artwork } from '@/ui/Artwork'
import { ListRow, RowGroup } from '@/ui/Rows'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import type { Destination } from '../importing/placing'

/** The board that was last open comes first. Resolves to null if the sheet was closed. */
export function chooseDestination(overline: string, withLibrary = false) {
  const catalog = readRows()
  const rank = ({ id }: { id: string }) => (id === useLive.getState().boardId ? 0 : 1)
  const boards = [...boardsOf(catalog)].sort((a, b) => rank(a) - rank(b))
  return openTray<Destination>((close) => (
    <Tray overline={overline} title="Add to" onClose={() => close()}>
      {boards.map(({ id, name }) => (
        <RowGroup key={id}>
          <ListRow
            label={name}
            detail="As tiles"
            lead={<Artwork id={id} name={name} size={36} />}
            onPress={() => close({ kind: 'board', id })}
          />
          {playlistsOf(catalog, id).map((playlist) => (
            <ListRow
              key={playlist.id}
              label={`${playlist.name}, a playlist of ${name}`}
              text={playlist.name}
              glyph="queue-music"
              onPress={() => close({ kind: 'playlist', id: playlist.id })}
            />
          ))}
        </RowGroup>
      ))}
      {withLibrary ? (
        <RowGroup>
          <ListRow
            label="Library only"
            glyph="library-music"
            onPress={() => close({ kind: 'library' })}
          />
        </RowGroup>
      ) : (
        boards.length === 0 && <Txt tone="muted">Create a soundboard on the Boards tab first.</Txt>
      )}
    </Tray>
  ))
}
