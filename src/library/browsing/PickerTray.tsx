// A sheet that picks stored files, for a board, a playlist or the Player Editor.
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { readRows } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { countText } from '@/lib/wording'
import { Blank } from '@/ui/Blank'
import { Button } from '@/ui/Button'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { stopAudition } from '../audition'
import { AuditionBar } from '../AuditionControls'
import { filesWithIds } from '../usage'
import { FileBrowser } from './FileBrowser'
import { useListing } from './useListing'

interface Request {
  overline: string
  many: boolean
}

function PickerTray({ overline, many, close }: Request & { close: (files?: AudioFile[]) => void }) {
  const listing = useListing()
  const { ticked } = listing
  useEffect(() => stopAudition, [])
  return (
    <Tray tall overline={overline} title="Pick from the Library" onClose={() => close()}>
      {listing.total === 0 ? (
        <Blank
          glyph="library-music"
          title="The Library is empty"
          message="Every file that you add from your device shows here, ready to use again."
        />
      ) : (
        <FileBrowser listing={listing} ticking={many} onOpen={(file) => close([file])} />
      )}
      <AuditionBar />
      {many && listing.total > 0 && (
        <View style={styles.footer}>
          <Button
            label={listing.allTicked ? 'Select none' : 'Select all'}
            onPress={listing.toggleAll}
          />
          <Button
            kind="main"
            label={ticked.size > 0 ? `Add ${countText(ticked.size, 'sound')}` : 'Add'}
            disabled={ticked.size === 0}
            style={styles.add}
            onPress={() => close(filesWithIds(readRows(), ticked))}
          />
        </View>
      )}
    </Tray>
  )
}

/** Resolves to the files in the order they were ticked; to none if the sheet was closed. */
export const chooseFromLibrary = async (request: Request) =>
  (await openTray<AudioFile[]>((close) => <PickerTray {...request} close={close} />)) ?? []

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm, padding: space.lg },
  add: { flex: 1 },
})
