// Shows what a checked backup would add, before anything is stored.
import { format } from 'date-fns/format'
import { useState } from 'react'
import type { Catalog } from '@/db/tables'
import { countText, sizeText } from '@/lib/wording'
import { storedBytes } from '@/library/usage'
import { UNPLAYABLE } from '@/platform/decoding'
import { Button } from '@/ui/Button'
import { ListRow, RowGroup, ToggleRow } from '@/ui/Rows'
import { Tray } from '@/ui/Tray'
import { Txt } from '@/ui/Txt'
import type { Manifest } from './manifest'
import type { Merge } from './merging'
import { boardLines, isUnused, settingsDiffer } from './summary'

export interface Decision {
  withSettings: boolean
}

interface Props {
  catalog: Catalog
  backup: Manifest
  plan: Merge
  onClose: (decision?: Decision) => void
}

export function RestoreReview({ catalog, backup, plan, onClose }: Props) {
  const offersSettings = settingsDiffer(catalog, backup.tables)
  const [withSettings, setWithSettings] = useState(offersSettings && isUnused(catalog))
  const [boards] = useState(() => boardLines(catalog, backup.tables, plan))
  const { wanted, mended, added } = plan
  const missing = added.audioFiles.filter((file) => file.missing).length
  const silent = wanted.flatMap(({ codec }) => UNPLAYABLE[codec] ?? [])
  const adds = boards.length + wanted.length > 0
  const mends = mended.length > 0 ? ` · ${mended.length} missing here until now` : ''

  return (
    <Tray
      overline={`Backup of ${format(backup.createdAt, 'd MMM yyyy, HH:mm')}`}
      title={adds ? 'Add this to the app?' : 'Nothing to add'}
      onClose={() => onClose()}
    >
      <Txt tone="muted">
        {adds
          ? 'The backup is whole. Nothing that is here will be replaced or deleted.'
          : 'The backup is whole, and every board and sound in it is here already.'}
      </Txt>
      {adds && (
        <RowGroup>
          {boards.map(({ id, name, isNew, gains }) => (
            <ListRow
              key={id}
              glyph="grid-view"
              label={name}
              detail={isNew ? `New board${gains && `: ${gains}`}` : `Gets back ${gains}`}
            />
          ))}
          {wanted.length > 0 && (
            <ListRow
              glyph="library-music"
              label={countText(wanted.length, 'audio file')}
              detail={sizeText(storedBytes(wanted)) + mends}
            />
          )}
          {silent.length > 0 && (
            <ListRow
              glyph="volume-off"
              label={`${countText(silent.length, 'file')} will not play here`}
              detail={`${silent[0]} is kept, and plays on a phone`}
            />
          )}
          {missing > 0 && (
            <ListRow
              glyph="link-off"
              label={`${countText(missing, 'file')} to relink`}
              detail="Missing when the backup was made"
            />
          )}
        </RowGroup>
      )}
      {offersSettings && (
        <RowGroup>
          <ToggleRow
            glyph="tune"
            label="Use the backup’s settings"
            detail="Theme, master volume and switches"
            on={withSettings}
            onChange={setWithSettings}
          />
        </RowGroup>
      )}
      {adds || withSettings ? (
        <Button kind="main" label="Restore" onPress={() => onClose({ withSettings })} />
      ) : (
        <Button label="Done" onPress={() => onClose()} />
      )}
    </Tray>
  )
}
