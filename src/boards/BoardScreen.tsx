import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useShallow } from 'zustand/react/shallow'
import { useCatalog } from '@/db/catalog'
import { playersOf, typesOf } from '@/db/select'
import { addToBoard } from '@/library/adding'
import { MIXER_PANEL_WIDTH, MixerPanel } from '@/playback/Mixer'
import { PlaylistStrip } from '@/playlists/PlaylistStrip'
import { askToSaveScene } from '@/scenes/sceneActions'
import { SceneStrip } from '@/scenes/SceneStrip'
import { hueFor } from '@/ui/Artwork'
import { showMenu } from '@/ui/ask'
import { Blank } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { SearchBox } from '@/ui/Field'
import { Gone } from '@/ui/Gone'
import { leaveFor, Page } from '@/ui/Page'
import { space } from '@/ui/tokens'
import { useWidthClass } from '@/ui/width'
import { boardMenuEntries, type NamedBoard } from './boardActions'
import { renderBoardTile } from './BoardTile'
import { visibleTiles, type TileFilter } from './filter'
import { select, useSelection } from './selection'
import { SelectionBar } from './SelectionBar'
import { moveVisibleTile } from './tileActions'
import { TileGrid } from './TileGrid'
import { TypeChips } from './TypeChips'
import { useOpenBoard } from './useOpenBoard'

export function BoardScreen() {
  const { boardId } = useLocalSearchParams<{ boardId: string }>()
  const name = useCatalog(({ boards }) => boards.get(boardId)?.name)
  return name === undefined ? (
    <Gone thing="board" />
  ) : (
    <Board key={boardId} id={boardId} name={name} />
  )
}

const showBoardMenu = (board: NamedBoard, hasTiles: boolean) =>
  showMenu({ overline: 'Soundboard', title: board.name }, [
    {
      label: 'Add a folder',
      glyph: 'create-new-folder',
      run: () => addToBoard(board.id, 'folder'),
    },
    {
      label: 'Add from Library',
      glyph: 'library-music',
      run: () => addToBoard(board.id, 'library'),
    },
    hasTiles && { label: 'Select players', glyph: 'checklist', run: () => select([]) },
    { label: 'Save scene', glyph: 'bookmark-add', run: () => askToSaveScene(board.id) },
    { label: 'Sound Types', glyph: 'palette', run: () => router.push(`/board/${board.id}/types`) },
    {
      label: 'Session history',
      glyph: 'history',
      run: () => router.push(`/board/${board.id}/sessions`),
    },
    ...boardMenuEntries(board, () => leaveFor('/')),
  ])

function Board({ id, name }: NamedBoard) {
  const wide = useWidthClass() === 'wide'
  const insets = useSafeAreaInsets()
  const width = useWindowDimensions().width - insets.left - insets.right
  const selected = useSelection()
  const [query, setQuery] = useState<string | null>(null)
  const [chosenType, setChosenType] = useState<TileFilter['typeId']>()

  const types = useCatalog((catalog) => typesOf(catalog, id))
  const hasTiles = useCatalog((catalog) => playersOf(catalog, id).length > 0)
  const anyUntyped = useCatalog((catalog) => playersOf(catalog, id).some((tile) => !tile.typeId))
  // A filter whose chip has gone would hide every tile with no way to see why.
  const hasChip = chosenType === null ? anyUntyped : types.some((type) => type.id === chosenType)
  const filter = { typeId: hasChip ? chosenType : undefined, query: query ?? '' }
  const ids = useCatalog(
    useShallow((catalog) => visibleTiles(playersOf(catalog, id), filter).map((tile) => tile.id)),
  )
  useOpenBoard(id, ids)

  const clearFilter = () => {
    setQuery(null)
    setChosenType(undefined)
  }

  const actions = selected ? (
    <Button kind="quiet" label="Cancel selecting" text="Cancel" onPress={() => select(null)} />
  ) : (
    <>
      {hasTiles && (
        <GlyphButton
          label={query === null ? 'Search' : 'Close search'}
          glyph={query === null ? 'search' : 'search-off'}
          onPress={() => setQuery(query === null ? '' : null)}
        />
      )}
      <GlyphButton label="Add files" glyph="library-add" onPress={() => addToBoard(id, 'files')} />
      <GlyphButton
        label="Add player"
        glyph="add"
        size={26}
        onPress={() => router.push(`/board/${id}/player/new`)}
      />
      <GlyphButton
        label="Board menu"
        glyph="more-vert"
        onPress={() => showBoardMenu({ id, name }, hasTiles)}
      />
    </>
  )

  return (
    <Page
      fullWidth
      overline={selected ? name : 'Campaign'}
      title={selected ? `${selected.size} selected` : name}
      parent="/"
      hue={hueFor(id)}
      actions={actions}
    >
      <PlaylistStrip boardId={id} />
      <View style={styles.panes}>
        <View style={styles.tiles}>
          {query !== null && (
            <View style={styles.search}>
              <SearchBox
                autoFocus
                label="Search this board"
                value={query}
                onChangeText={setQuery}
              />
            </View>
          )}
          <TypeChips
            boardId={id}
            types={types}
            anyUntyped={anyUntyped}
            chosen={filter.typeId}
            onChoose={setChosenType}
          />
          {ids.length > 0 ? (
            <TileGrid
              key={`${filter.typeId} ${filter.query}`}
              ids={ids}
              width={wide ? width - MIXER_PANEL_WIDTH : width}
              renderCell={renderBoardTile}
              onMove={(playerId, to) => moveVisibleTile(id, ids, playerId, to)}
            />
          ) : hasTiles ? (
            <Blank
              glyph="search-off"
              title="No players match"
              message="Try another type or other words."
            >
              <Button label="Show every player" onPress={clearFilter} />
            </Blank>
          ) : (
            <Blank
              glyph="graphic-eq"
              title="No sounds yet"
              message="Each file becomes a tile. MP3, M4A, WAV, Ogg and FLAC all play, and stay on this device."
            >
              <Button
                kind="main"
                glyph="library-add"
                label="Pick audio files"
                onPress={() => addToBoard(id, 'files')}
              />
              <Button
                glyph="create-new-folder"
                label="Pick a whole folder"
                onPress={() => addToBoard(id, 'folder')}
              />
            </Blank>
          )}
          {selected ? (
            <SelectionBar boardId={id} selected={selected} visible={ids} />
          ) : (
            <SceneStrip boardId={id} />
          )}
        </View>
        {wide && <MixerPanel />}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  panes: { flex: 1, minHeight: 0, flexDirection: 'row' },
  tiles: { flex: 1, minWidth: 0 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
})
