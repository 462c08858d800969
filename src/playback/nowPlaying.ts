// What the lock screen says, and which of its buttons make sense.
import type { Catalog } from '@/db/tables'
import { countText } from '@/lib/wording'
import type { MediaControl, LockScreenCard } from '@/platform/systemTypes'
import type { Live } from './live'
import { playingTileIds, trackName } from './sounds'

export type HoldReason = 'recording' | 'serving'

const DOING: Record<HoldReason, string> = {
  recording: 'Recording a session',
  serving: 'Hosting remote control',
}

export function describeNowPlaying(
  catalog: Catalog,
  live: Live,
  holds: HoldReason[],
): LockScreenCard {
  const { playlist, held, boardId } = live
  const tileIds = playingTileIds(live)
  const track = playlist && trackName(catalog, playlist.trackId)
  const title = track ?? catalog.players.get(tileIds[0] ?? '')?.name
  const others = tileIds.length - (track ? 0 : 1)
  const details = [
    playlist && catalog.playlists.get(playlist.playlistId)?.name,
    others > 0 && countText(others, 'more sound'),
    ...new Set(holds.map((reason) => DOING[reason])),
  ]
  const controls: MediaControl[] = title ? ['play', 'pause', 'stop'] : []
  return {
    title: title ?? catalog.boards.get(boardId ?? '')?.name ?? 'Tabletop Soundboard',
    detail: details.filter(Boolean).join(' · '),
    playing: !held && (tileIds.length > 0 || playlist?.state === 'playing'),
    controls: track ? [...controls, 'next', 'previous'] : controls,
  }
}
