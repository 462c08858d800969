// The Player Editor's values, their problems, and saving them.
import { useEffect, useRef, useState } from 'react'
import { readRows, save } from '@/db/catalog'
import { patch } from '@/db/changes'
import { NAME_LIMITS, PLAYER_DEFAULTS } from '@/db/defaults'
import { builtInTypeOf } from '@/db/select'
import type { AudioFile, SoundPlayer } from '@/db/tables'
import { nameProblem, shortened, tidyName } from '@/lib/names'
import { filesFreedBy, freedText, releaseFiles } from '@/library/release'
import { confirmLoss } from '@/ui/ask'
import { useLatest } from '@/ui/useLatest'
import { appendPlayers } from './rows'

type PlayerValues = Omit<SoundPlayer, 'id' | 'boardId' | 'position' | 'audioFileId'> & {
  audioFileId?: string
}

export function usePlayerForm(boardId: string, player: SoundPlayer | undefined) {
  // Only what was touched is saved, so a volume set meanwhile from a remote is not undone.
  const [edits, setEdits] = useState<Partial<PlayerValues>>({})
  const [tried, setTried] = useState(false)
  const [saving, setSaving] = useState(false)
  const copying = useRef<Promise<AudioFile | null>>(null)
  const seenFileIds = useRef(player ? [player.audioFileId] : [])

  const sfx = builtInTypeOf(readRows(), boardId, 'sfx')
  const values: PlayerValues = {
    ...PLAYER_DEFAULTS,
    name: '',
    typeId: sfx?.id ?? null,
    ...player,
    ...edits,
  }
  const edit = (change: Partial<PlayerValues>) => setEdits((before) => ({ ...before, ...change }))

  // Whichever of the files it has shown ends up unused goes when the editor does.
  useEffect(() => {
    const seen = seenFileIds.current
    return () => void Promise.resolve(copying.current).then(() => releaseFiles(seen))
  }, [])

  function chooseFile(fileName: string, stored: Promise<AudioFile | null>) {
    const suggested = tidyName(values.name) === '' ? shortened(fileName, NAME_LIMITS.player) : null
    if (suggested !== null) edit({ name: suggested })
    copying.current = stored
    void stored.then((file) => {
      if (file) seenFileIds.current.push(file.id)
      if (copying.current !== stored) return
      if (!file) copying.current = null
      if (file) edit({ audioFileId: file.id })
      else setEdits((before) => (before.name === suggested ? { ...before, name: '' } : before))
    })
  }

  const store = useLatest(async (audioFileId: string | undefined = values.audioFileId) => {
    if (!audioFileId || nameProblem(values.name, NAME_LIMITS.player)) return false
    const replaced = player && player.audioFileId !== audioFileId ? [player.id] : []
    const loss = freedText(filesFreedBy(readRows(), { playerIds: replaced }))
    if (loss && !(await confirmLoss('Replace its audio?', loss, 'Replace'))) return false
    const checked = { name: tidyName(values.name), audioFileId }
    return save((catalog) => [
      player
        ? patch('players', player.id, { ...edits, ...checked })
        : appendPlayers(catalog, boardId, [{ ...values, ...checked }]),
    ])
  })

  /** Waits for a file that is still being copied. Resolves to whether the player was stored. */
  async function submit() {
    setSaving(true)
    const pending = copying.current
    const file = await pending
    setTried(true)
    // A refused file has just said why, which leaving would hide.
    const stored = !(pending && !file) && (await store(file?.id))
    setSaving(stored)
    return stored
  }

  return {
    values,
    edit,
    chooseFile,
    submit,
    saving,
    unsaved: Object.keys(edits).length > 0,
    nameProblem: tried ? nameProblem(values.name, NAME_LIMITS.player) : null,
    fileProblem: tried && !values.audioFileId ? 'Choose an audio file.' : null,
  }
}
