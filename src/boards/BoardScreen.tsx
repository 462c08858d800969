import { router, useLocalSearchParams } from 'expo-router'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCatalog } from '@/db/catalog'
import { playersOf } from '@/db/select'
import { addToBoard } from '@/library/adding'
import { MIXER_PANEL_WIDTH, MixerPanel } from '@/playback/Mixer'
import { PlaylistStrip } from '@/playlists/PlaylistStrip'
import { SceneStrip } from '@/scenes/SceneStrip'
import { hueFor } from '@/ui/Artwork'
import { Button, GlyphButton } from '@/ui/Button'
import { SearchBox } from '@/ui/Field'
import { Gone } from '@/ui/Gone'
import { Page } from '@/ui/Page'
import { space } from '@/ui/tokens'
import { useShortWindow, useWidthClass } from '@/ui/width'
import type { NamedBoard } from './boardActions'
import { showBoardMenu } from './boardMenu'
import { renderBoardTile } from './BoardTile'
import { NoMatches, NoSounds } from './NoTiles'
import { select, useSelection } from './selection'
import { SelectionBar } from './SelectionBar'
import { moveVisibleTile } from './tileActions'
import { TileGrid } from './TileGrid'
import { TypeChips } from './TypeChips'
import { useOpenBoard } from './useOpenBoard'
import { useTileFilter } from './useTileFilter'

export function BoardScreen() {
  const { boardId } = useLocalSearchParams<{ boardId: string }>()
  const name = useCatalog(({ boards }) => boards.get(boardId)?.name)
  return name === undefined ? (
    <Gone thing="board" />
  ) : (
    <Board key={boardId} id={boardId} name={name} />
  )
}

function Board({ id, name }: NamedBoard) {
  // On its side, a phone has the playlists in its header and the scenes beside the types.
  const short = useShortWindow()
  const withMixer = useWidthClass() === 'wide' && !short
  const insets = useSafeAreaInsets()
  const width = useWindowDimensions().width - insets.left - insets.right
  const selected = useSelection()
  const hasTiles = useCatalog((catalog) => playersOf(catalog, id).length > 0)
  const { ids, query, setQuery, ...filter } = useTileFilter(id)
  useOpenBoard(id, ids)

  const searchBox = query !== null && (
    <View style={styles.search}>
      <SearchBox
        autoFocus
        label="Search this board"
        value={query}
        onChangeText={setQuery}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setQuery(null)}
      />
    </View>
  )

  const actions = selected ? (
    <Button kind="quiet" label="Cancel selecting" text="Cancel" onPress={() => select(null)} />
  ) : (
    <>
      {short && (
        <View style={styles.inHeader}>
          <PlaylistStrip boardId={id} />
        </View>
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
      {!short && <PlaylistStrip boardId={id} />}
      <View style={styles.panes}>
        <View style={styles.rest}>
          <View style={styles.filters}>
            <View style={styles.rest}>
              <TypeChips boardId={id} {...filter.chips} />
            </View>
            {short && (
              <View style={styles.scenes}>
                {query === null ? <SceneStrip boardId={id} /> : searchBox}
              </View>
            )}
            {hasTiles && (
              <GlyphButton
                label={query === null ? 'Search' : 'Close search'}
                glyph={query === null ? 'search' : 'search-off'}
                onPress={() => setQuery(query === null ? '' : null)}
              />
            )}
          </View>
          {!short && searchBox}
          {ids.length > 0 ? (
            <TileGrid
              key={filter.key}
              ids={ids}
              width={withMixer ? width - MIXER_PANEL_WIDTH : width}
              renderCell={renderBoardTile}
              onMove={(playerId, to) => moveVisibleTile(id, ids, playerId, to)}
            />
          ) : hasTiles ? (
            <NoMatches onClear={filter.clear} />
          ) : (
            <NoSounds boardId={id} />
          )}
          {selected ? (
            <SelectionBar boardId={id} selected={selected} visible={ids} />
          ) : (
            !short && <SceneStrip boardId={id} />
          )}
        </View>
        {withMixer && <MixerPanel />}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  panes: { flex: 1, minHeight: 0, flexDirection: 'row' },
  rest: { flex: 1, minWidth: 0 },
  inHeader: { flex: 2.4, minWidth: 0 },
  filters: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  scenes: { maxWidth: '45%' },
  search: { paddingHorizontal: space.lg },
})
