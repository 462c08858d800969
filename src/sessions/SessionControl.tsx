import { useCatalog } from '@/db/catalog'
import { BarButton } from '@/ui/BarButton'
import { askToEnd } from './ending'
import { recordingOf } from './select'
import { askToStart } from './StartTray'

/** The flag in a board's bottom bar. It ends the one session, whichever board that began on. */
export function SessionControl({ boardId }: { boardId: string }) {
  const session = useCatalog(recordingOf)
  return (
    <BarButton
      lit={!!session}
      label={session ? 'End Session' : 'Start Session'}
      text={session ? 'End' : 'Session'}
      glyph={session ? 'flag' : 'outlined-flag'}
      onPress={() => void (session ? askToEnd(session) : askToStart(boardId))}
    />
  )
}
