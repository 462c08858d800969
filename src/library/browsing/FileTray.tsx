// One file: its sound, where it is used, and what can be done to it.
import { router, type Href } from 'expo-router'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { adjust, useCatalog } from '@/db/catalog'
import type { AudioFile, Catalog } from '@/db/tables'
import { Button } from '@/ui/Button'
import { usePaint } from '@/ui/paint'
import { ListRow, Panel, Part, RowGroup, ToggleRow } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { storedSound } from '../audition'
import { AuditionPanel } from '../AuditionControls'
import { relink } from '../relinking'
import { playersUsing, tracksUsing } from '../usage'
import { formatText } from './describe'
import { askToDeleteFiles, askToRenameFile, askWhereToAdd } from './fileActions'

function placesOf(catalog: Catalog, fileId: string) {
  const boardName = (id = '') => catalog.boards.get(id)?.name
  const tiles = playersUsing(catalog, fileId).map(({ id, name, boardId }) => ({
    id,
    label: name,
    detail: `Tile on ${boardName(boardId)}`,
    glyph: 'grid-view' as const,
    href: `/board/${boardId}` as Href,
  }))
  const tracks = tracksUsing(catalog, fileId).map(({ id, playlistId }) => {
    const playlist = catalog.playlists.get(playlistId)
    return {
      id,
      label: playlist?.name ?? '',
      detail: `Playlist on ${boardName(playlist?.boardId)}`,
      glyph: 'queue-music' as const,
      href: `/playlist/${playlistId}` as Href,
    }
  })
  return [...tiles, ...tracks]
}

function FileTray({ id, close }: { id: string; close: () => void }) {
  const catalog = useCatalog()
  const { gold } = usePaint()
  const file = catalog.audioFiles.get(id)
  useEffect(() => void (file || close()), [file, close])
  if (!file) return null
  const places = placesOf(catalog, id)

  return (
    <Tray overline={file.sourceFolder ?? 'Library'} title={file.displayName} onClose={close}>
      <Panel>
        <View style={styles.facts}>
          {!!file.titleTag && <Txt kind="label">{file.titleTag}</Txt>}
          <Txt kind="meta" tone="muted" lines={2}>
            {file.sourceName}
          </Txt>
          <Txt kind="meta" tone="muted">
            {formatText(file)}
          </Txt>
        </View>
        {file.missing ? (
          <>
            <Txt kind="meta" tone="danger">
              The app’s copy is gone. One relink repairs every tile and track that uses it.
            </Txt>
            <Button kind="main" label="Relink" glyph="link" onPress={() => relink(id)} />
          </>
        ) : (
          <AuditionPanel sound={storedSound(file)} waveform={file.waveform} color={gold} />
        )}
      </Panel>
      <RowGroup>
        <ListRow
          label="Add to a board or playlist"
          glyph="playlist-add"
          onPress={() => void askWhereToAdd([file])}
        />
        <ListRow label="Rename file" glyph="edit" onPress={() => askToRenameFile(file)} />
        {places.length > 0 && (
          <ToggleRow
            label="Keep"
            detail="Stays here after its last tile or track"
            glyph="push-pin"
            on={file.keep}
            onChange={(keep) => adjust('audioFiles', id, { keep })}
          />
        )}
        <ListRow
          danger
          label="Delete file"
          glyph="delete-outline"
          onPress={() => void askToDeleteFiles([file])}
        />
      </RowGroup>
      <Part title="Used in">
        {places.length === 0 ? (
          <Txt kind="meta" tone="muted">
            No tile or track uses it yet.
          </Txt>
        ) : (
          <RowGroup>
            {places.map(({ id: key, href, ...row }) => (
              <ListRow
                key={key}
                {...row}
                onPress={() => {
                  close()
                  router.push(href)
                }}
              />
            ))}
          </RowGroup>
        )}
      </Part>
    </Tray>
  )
}

export const showFile = ({ id }: AudioFile) =>
  void openTray((close) => <FileTray id={id} close={close} />)

const styles = StyleSheet.create({ facts: { gap: space.xs / 2 } })
