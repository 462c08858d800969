// The search box, filters and list that the Library tab and its picker share.
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { readRows } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { numberText } from '@/lib/wording'
import { showMenu } from '@/ui/ask'
import { Blank } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { SearchBox } from '@/ui/Field'
import { Pill, PillGroup, PillStrip } from '@/ui/Pill'
import { ListRow } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { useLatest } from '@/ui/useLatest'
import { lastFolder } from '../naming'
import { FileRow } from './FileRow'
import { FILTERS, foldersOf, ORDERS, WHOLE_LIBRARY, type ListView } from './listing'
import type { Listing } from './useListing'
import { useReach } from './useReach'

/** A new search is a new list, not rows added above the ones in view. */
const NO_ANCHOR = { disabled: true }

function chooseFolder({ change }: Listing) {
  const folders = [{ path: null, count: readRows().audioFiles.size }, ...foldersOf(readRows())]
  void openTray((close) => (
    <Tray tall overline="Library" title="Show a folder" onClose={close}>
      <FlashList
        data={folders}
        renderItem={({ item: { path, count } }) => (
          <ListRow
            label={path ?? 'Every folder'}
            text={path ? lastFolder(path) : undefined}
            glyph={path ? 'folder' : 'library-music'}
            style={{ paddingLeft: space.lg * Math.min(5, path?.split('/').length ?? 1) }}
            trail={
              <Txt kind="mono" tone="muted">
                {numberText(count)}
              </Txt>
            }
            onPress={() => {
              close()
              change({ folder: path })
            }}
          />
        )}
      />
    </Tray>
  ))
}

const chooseOrder = ({ view, change }: Listing) =>
  showMenu(
    { overline: 'Library', title: 'Sort by' },
    (Object.keys(ORDERS) as ListView['order'][]).map((order) => ({
      label: ORDERS[order],
      glyph: order === view.order ? 'radio-button-checked' : 'radio-button-unchecked',
      run: () => change({ order }),
    })),
  )

interface Props {
  listing: Listing
  /** Rows are checkboxes, and a press ticks one. */
  ticking: boolean
  onOpen: (file: AudioFile) => void
  onLongPress?: (file: AudioFile) => void
  /** Between the filters and the list. */
  children?: ReactNode
}

export function FileBrowser({ listing, ticking, children, ...on }: Props) {
  const { view, files, change, ticked } = listing
  const list = useRef<FlashListRef<AudioFile>>(null)
  const { data, reachFurther } = useReach(listing)
  const press = useLatest((file: AudioFile) =>
    ticking ? listing.toggle(file.id) : on.onOpen(file),
  )
  const longPress = useLatest((file: AudioFile) => (on.onLongPress ?? press)(file))
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view])

  return (
    <>
      <View style={styles.search}>
        <View style={styles.fill}>
          <SearchBox
            label="Search the Library"
            value={view.query}
            onChangeText={(query) => change({ query })}
          />
        </View>
        <GlyphButton
          filled
          label={`Sort: ${ORDERS[view.order]}`}
          glyph="sort"
          onPress={() => chooseOrder(listing)}
        />
      </View>
      <PillStrip>
        <PillGroup label="Show">
          {(Object.keys(FILTERS) as ListView['filter'][]).map((filter) => (
            <Pill
              key={filter}
              label={FILTERS[filter]}
              chosen={filter === view.filter}
              onPress={() => change({ filter })}
            />
          ))}
        </PillGroup>
        <Pill
          label={`Folder: ${view.folder ?? 'every'}`}
          text={view.folder === null ? 'Folder' : lastFolder(view.folder)}
          glyph={view.folder === null ? 'folder-open' : 'folder'}
          onPress={() => chooseFolder(listing)}
        />
      </PillStrip>
      {children}
      {files.length > 0 ? (
        <FlashList
          ref={list}
          data={data}
          onEndReachedThreshold={2}
          onEndReached={reachFurther}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_ANCHOR}
          renderItem={({ item }) => (
            <FileRow
              file={item}
              ticked={ticking ? ticked.has(item.id) : undefined}
              onPress={press}
              onLongPress={longPress}
            />
          )}
        />
      ) : (
        <Blank
          glyph="search-off"
          title="No sounds match"
          message="Search looks at names, title tags and folders."
        >
          <Button
            label="Show everything"
            onPress={() => change({ ...WHOLE_LIBRARY, order: view.order })}
          />
        </Blank>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  fill: { flex: 1 },
})
