import Constants from 'expo-constants'
import { BackupRows } from '@/backup/BackupRows'
import { adjust, useCatalog } from '@/db/catalog'
import type { Values } from '@/db/changes'
import { preferencesOf } from '@/db/select'
import { StorageRows } from '@/library/StorageRows'
import { Page, PageScroll } from '@/ui/Page'
import { Part, RowGroup, ToggleRow } from '@/ui/Rows'
import { Segments } from '@/ui/Segments'
import { Txt } from '@/ui/Txt'

const THEMES = { dark: 'Dark', black: 'True black', light: 'Light' }

export function PreferencesScreen() {
  const preferences = useCatalog(preferencesOf)
  const set = (values: Values<'settings'>) => adjust('settings', preferences.id, values)
  return (
    <Page overline="Tabletop Soundboard" title="Settings">
      <PageScroll>
        <Part title="Theme">
          <Segments
            label="Theme"
            options={THEMES}
            value={preferences.theme}
            onChange={(theme) => set({ theme })}
          />
        </Part>
        <Part title="At the table">
          <RowGroup>
            <ToggleRow
              label="Keep the screen awake"
              detail="While a board is open"
              glyph="light-mode"
              on={preferences.keepAwake}
              onChange={(keepAwake) => set({ keepAwake })}
            />
            <ToggleRow
              label="Even out loudness"
              detail="Playlist tracks play at about one level"
              glyph="equalizer"
              on={preferences.evenLoudness}
              onChange={(evenLoudness) => set({ evenLoudness })}
            />
            <ToggleRow
              label="Haptics"
              detail="A light tap when a tile fires"
              glyph="vibration"
              on={preferences.haptics}
              onChange={(haptics) => set({ haptics })}
            />
          </RowGroup>
        </Part>
        <Part title="Storage">
          <StorageRows />
        </Part>
        <BackupRows />
        <Txt kind="meta" tone="muted" style={{ textAlign: 'center' }}>
          Version {Constants.expoConfig?.version}. Works offline and uploads nothing.
        </Txt>
      </PageScroll>
    </Page>
  )
}
