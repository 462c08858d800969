// The Library tab: every stored file.
import { useFocusEffect } from 'expo-router'
import { useCallback, useMemo, useState } from 'react'
import { View } from 'react-native'
import { readRows, useCatalog } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { countText, numberText, sizeText } from '@/lib/wording'
import { BarButton } from '@/ui/BarButton'
import { Blank } from '@/ui/Blank'
import { BulkBar } from '@/ui/BulkBar'
import { Button, GlyphButton } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Glyph } from '@/ui/Glyph'
import { Page } from '@/ui/Page'
import { themed } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { ListRow } from '@/ui/Rows'
import { corner, space, THUMB } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { useShortWindow } from '@/ui/width'
import { addTo } from './adding'
import { stopAudition } from './audition'
import { AuditionBar } from './AuditionControls'
import { askToDeleteFiles, askWhereToAdd, keepFiles } from './browsing/fileActions'
import { FileBrowser } from './browsing/FileBrowser'
import { showFile } from './browsing/FileTray'
import { useListing, type Listing } from './browsing/useListing'
import { ACCEPTED } from '@/formats/types'
import { filesText, WorkMeter } from './importing/ImportTray'
import { showImport, useImport } from './importing/stage'
import { checkStoredFiles } from './missing'
import { relinkFolder } from './relinking'
import { StorageRows } from './StorageRows'
import { filesWithIds, missingFiles, storedBytes } from './usage'

const addFiles = () => void addTo({ kind: 'library' }, 'files')
const addFolder = () => void addTo({ kind: 'library' }, 'folder')

const showStorage = () =>
  void openTray((close) => (
    <Tray overline="Library" title="Storage" onClose={close}>
      <StorageRows />
    </Tray>
  ))

/** An import whose sheet was put away. */
function RunningImport() {
  const styles = useStyles()
  const { stage, hidden } = useImport()
  if (stage?.step !== 'working' || !hidden) return null
  return (
    <Press
      flat
      label="Show the import"
      accessibilityHint={`${stage.title}: ${filesText(stage)}`}
      style={[styles.card, styles.running]}
      onPress={showImport}
    >
      <WorkMeter stage={stage} />
    </Press>
  )
}

/** While the user is `busy` searching or selecting, the list needs the notice's room. */
function Summary({ files, busy }: { files: readonly AudioFile[]; busy: boolean }) {
  const styles = useStyles()
  const table = useCatalog(({ audioFiles }) => audioFiles)
  const missing = useMemo(() => missingFiles({ ...readRows(), audioFiles: table }).length, [table])
  const count =
    files.length < table.size
      ? `${numberText(files.length)} of ${countText(table.size, 'file')}`
      : countText(table.size, 'file')
  return (
    <>
      {missing > 0 && !busy && (
        <ListRow
          label="Relink missing files"
          detail={`${countText(missing, 'file is', 'files are')} missing. Pick a folder.`}
          lead={<Glyph name="link-off" tone="danger" />}
          trail={<Glyph name="chevron-right" tone="muted" />}
          style={styles.card}
          onPress={relinkFolder}
        />
      )}
      <View style={styles.summary}>
        <Txt kind="meta" tone="muted" role="status" style={styles.count}>
          {count} · {sizeText(storedBytes(files))}
        </Txt>
        <Button kind="quiet" label="Storage" style={styles.storage} onPress={showStorage} />
      </View>
    </>
  )
}

function TickedBar({ listing, onDone }: { listing: Listing; onDone: () => void }) {
  const { ticked, allTicked } = listing
  const action = (run: (files: AudioFile[]) => Promise<boolean>) => ({
    disabled: ticked.size === 0,
    onPress: () => void run(filesWithIds(readRows(), ticked)).then((done) => done && onDone()),
  })
  return (
    <BulkBar allSelected={allTicked} onToggleAll={listing.toggleAll}>
      <BarButton label="Add to" text="Add to" glyph="playlist-add" {...action(askWhereToAdd)} />
      <BarButton label="Keep selected" text="Keep" glyph="push-pin" {...action(keepFiles)} />
      <BarButton
        label="Delete selected"
        text="Delete"
        glyph="delete-outline"
        {...action(askToDeleteFiles)}
      />
    </BulkBar>
  )
}

export function FilesScreen() {
  const listing = useListing()
  const short = useShortWindow()
  const [wantsTicks, setTicking] = useState(false)
  const ticking = wantsTicks && listing.total > 0

  useFocusEffect(
    useCallback(() => {
      void checkStoredFiles()
      return stopAudition
    }, []),
  )

  const stopTicking = () => {
    setTicking(false)
    listing.untick()
  }
  const tickByHolding = ({ id }: AudioFile) => {
    feel('lift')
    setTicking(true)
    listing.toggle(id)
  }

  const actions = ticking ? (
    <GlyphButton label="End selection" glyph="close" onPress={stopTicking} />
  ) : (
    <>
      {listing.total > 0 && (
        <GlyphButton label="Select files" glyph="checklist" onPress={() => setTicking(true)} />
      )}
      <GlyphButton label="Add a folder" glyph="create-new-folder" onPress={addFolder} />
      <GlyphButton filled label="Add files" glyph="add" onPress={addFiles} />
    </>
  )

  return (
    <Page
      overline="Your own audio"
      title={ticking ? `${numberText(listing.ticked.size)} selected` : 'Library'}
      actions={actions}
    >
      <RunningImport />
      {listing.total === 0 ? (
        <Blank
          glyph="library-music"
          title="Bring in your sounds"
          message={`${ACCEPTED} files, or a whole folder of them. They are copied into the app and never uploaded.`}
        >
          <Button kind="main" glyph="library-add" label="Pick audio files" onPress={addFiles} />
          <Button glyph="create-new-folder" label="Pick a whole folder" onPress={addFolder} />
        </Blank>
      ) : (
        <FileBrowser
          listing={listing}
          ticking={ticking}
          onOpen={showFile}
          onLongPress={tickByHolding}
        >
          {!short && <Summary files={listing.files} busy={ticking || listing.view.query !== ''} />}
        </FileBrowser>
      )}
      <AuditionBar />
      {ticking && <TickedBar listing={listing} onDone={stopTicking} />}
    </Page>
  )
}

const useStyles = themed((paint) => ({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  running: { padding: space.md, marginBottom: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  count: { flex: 1 },
  storage: { minHeight: THUMB },
}))
