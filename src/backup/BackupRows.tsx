import { ListRow, Part, RowGroup } from '@/ui/Rows'
import { Txt } from '@/ui/Txt'
import { backUpEverything, restoreFromFile } from './exporting'

export function BackupRows() {
  return (
    <Part title="Backup">
      <RowGroup>
        <ListRow
          label="Back up everything"
          detail="Boards, recaps, settings and audio in one ZIP"
          glyph="archive"
          onPress={backUpEverything}
        />
        <ListRow
          label="Restore from a backup"
          detail="Adds what is not here, and replaces nothing"
          glyph="unarchive"
          onPress={restoreFromFile}
        />
      </RowGroup>
      <Txt kind="meta" tone="muted">
        Your audio stays out of cloud backups, so keep a copy somewhere other than this device.
      </Txt>
    </Part>
  )
}
