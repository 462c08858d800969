import { typeOf } from '@/db/select'
import type { Catalog, SoundPlayer } from '@/db/tables'
import { roomName } from '@/effects/presets'
import { UNTYPED } from '@/lib/colors'
import type { PlayState } from '@/playback/live'

export interface TileView {
  id: string
  name: string
  state: PlayState
  volume: number
  loop: boolean
  restartOnTap: boolean
  missing: boolean
  typeName: string
  color: string
  /** The name of its own room. */
  room?: string | null
  durationMs?: number
  waveform?: string | null
}

/** All that a tile shows, gathered from its rows. */
export function tileView(catalog: Catalog, player: SoundPlayer, state: PlayState): TileView {
  const { id, name, volume, loop, restartOnTap } = player
  const type = typeOf(catalog, player) ?? UNTYPED
  const file = catalog.audioFiles.get(player.audioFileId)
  return {
    id,
    name,
    state,
    volume,
    loop,
    restartOnTap,
    missing: file?.missing ?? true,
    typeName: type.name,
    color: type.color,
    room: roomName(player.effectId),
    durationMs: file?.durationMs,
    waveform: file?.waveform,
  }
}
