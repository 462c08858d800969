// Session Start.
import { useState } from 'react'
import { readRows } from '@/db/catalog'
import { Button } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { DetailsFields, useDetailsForm } from './DetailsFields'
import { beginSession } from './recorder'
import { recapsOf } from './select'

export const askToStart = (boardId: string) =>
  openTray((close) => <StartTray boardId={boardId} onClose={close} />)

function StartTray({ boardId, onClose }: { boardId: string; onClose: () => void }) {
  const { system = 'dnd', systemOtherName = null } = recapsOf(readRows(), boardId)[0] ?? {}
  const form = useDetailsForm({ system, systemOtherName, title: null })
  const [busy, setBusy] = useState(false)

  const start = async () => {
    if (!form.details) return feel('refuse')
    setBusy(true)
    if (await beginSession(boardId, form.details)) onClose()
    else setBusy(false)
  }

  return (
    <Tray overline="Record a session recap" title="What are you playing?" onClose={onClose}>
      <DetailsFields
        form={form}
        boardName={readRows().boards.get(boardId)?.name}
        action={
          <Button kind="main" glyph="flag" label="Start" busy={busy} onPress={() => void start()} />
        }
      />
    </Tray>
  )
}
