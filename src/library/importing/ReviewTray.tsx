// The review before an import: every file under its folder, and the space they need.
import { FlashList } from '@shopify/flash-list'
import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import { countText, numberText, sizeText } from '@/lib/wording'
import { confirmLoss } from '@/ui/ask'
import { Button } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { Meter } from '@/ui/Meter'
import { themed, usePaint } from '@/ui/paint'
import { ListRow } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { Txt } from '@/ui/Txt'
import { stopAudition } from '../audition'
import { AuditionBar } from '../AuditionControls'
import { pathOf } from '../naming'
import { HEADROOM, spaceText } from '../space'
import { bytesNeeded } from './examine'
import { FileNote } from './ReportTray'
import { linesOf, withEdit, type Edit, type Entry } from './review'
import { EntryRow, FolderRow } from './ReviewRows'
import type { Reviewing } from './stage'

export function ReviewTray({ overline, stage }: { overline: string; stage: Reviewing }) {
  const { to, refused, freeBytes, decide } = stage
  const styles = useStyles()
  const { danger } = usePaint()
  const [entries, setEntries] = useState(stage.entries)
  const [asking, setAsking] = useState(false)
  useEffect(() => stopAudition, [])

  const lines = useMemo(
    () => [...linesOf(entries), ...(refused.length > 0 ? [{ refused }] : []), ...refused],
    [entries, refused],
  )
  const chosen = entries.filter((entry) => !entry.leftOut)
  const fresh = chosen.filter((entry) => !entry.present).length
  const needed = bytesNeeded(chosen)
  const short = needed > 0 && needed > freeBytes - HEADROOM
  const counts = [
    `${numberText(fresh)} new`,
    chosen.length > fresh && `${numberText(chosen.length - fresh)} already there`,
    refused.length > 0 && `${numberText(refused.length)} refused`,
  ]
  const editing = {
    boardId: to.kind === 'board' ? to.id : null,
    onEdit: (targets: readonly Entry[], edit: Edit) =>
      setEntries((before) => withEdit(before, targets, edit)),
  }

  async function close() {
    if (entries === stage.entries) return decide(null)
    setAsking(true)
    const message = 'Nothing has been imported yet, and your changes to this list are lost.'
    if (await confirmLoss('Discard this import?', message, 'Discard')) decide(null)
    else setAsking(false)
  }

  const draw = (line: (typeof lines)[number]) => {
    if ('entry' in line) return <EntryRow {...line} {...editing} />
    if ('entries' in line) return <FolderRow {...line} {...editing} />
    if ('reason' in line) return <FileNote path={pathOf(line.source)} note={line.reason} />
    return <ListRow label="Cannot be added" lead={<Glyph name="block" tone="danger" />} />
  }

  // A sheet that was swiped away comes back only by being mounted again.
  if (asking) return null
  return (
    <Tray
      tall
      overline={overline}
      title={`Review ${countText(entries.length, 'sound')}`}
      onClose={() => void close()}
    >
      <FlashList
        data={lines}
        ListHeaderComponent={
          <Txt kind="meta" tone="muted" style={styles.guide}>
            {editing.boardId && 'Type and Loop are guesses that you can change. '}
            Tap a file or folder for more.
          </Txt>
        }
        getItemType={(line) => Object.keys(line).join()}
        renderItem={({ item }) => draw(item)}
      />
      <AuditionBar />
      <View style={styles.footer}>
        <View style={styles.figures}>
          <Txt kind="meta">{counts.filter(Boolean).join(' · ')}</Txt>
          <Txt kind="meta" tone="muted">
            Takes {sizeText(needed)} of {sizeText(freeBytes)} free
          </Txt>
        </View>
        <Meter label="Space needed" share={needed / freeBytes} color={short ? danger : undefined} />
        {short && (
          <Txt kind="meta" tone="danger" role="alert">
            {spaceText(needed)} Leave some out, or import as many as fit.
          </Txt>
        )}
        <Button
          kind="main"
          label="Import"
          disabled={chosen.length === 0}
          style={styles.import}
          onPress={() => decide(entries)}
        />
      </View>
    </Tray>
  )
}

const useStyles = themed((paint) => ({
  guide: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderColor: paint.hairline },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  import: { marginTop: space.xs },
}))
