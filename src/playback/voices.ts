// What tiles and playlists share when they start a sound.
import { soundEngine } from '@/audio/engine'
import type { Voice, VoiceEnd, VoiceRequest } from '@/audio/types'
import { adjust, readRows } from '@/db/catalog'
import { typeOf } from '@/db/select'
import type { Playlist, SoundPlayer } from '@/db/tables'
import { placeInRoom } from '@/effects/placement'
import { UNTYPED } from '@/lib/colors'
import { playStarted, useLive, type Play } from './live'

/** Pauses everything where it is, or lets it go on. */
export function setHeld(held: boolean) {
  if (useLive.getState().held === held) return
  // A refusal to resume, during a call, is the system session's to handle.
  const change = held ? soundEngine().pause() : soundEngine().resume()
  change.catch(() => {})
  useLive.setState({ held })
}

/** Plays on the bus of `owner`, in its room, and marks a file that turns out to be gone. */
export function startVoice(
  owner: SoundPlayer | Playlist,
  request: Omit<VoiceRequest, 'bus'>,
): Voice {
  const leaveRoom = placeInRoom(owner)
  return soundEngine().play({
    ...request,
    bus: owner.id,
    onEnd(reason: VoiceEnd) {
      if (reason === 'missing') adjust('audioFiles', request.clip.id, { missing: true })
      request.onEnd?.(reason)
      leaveRoom()
    },
  })
}

export function countPlay(
  owner: SoundPlayer | Playlist,
  sound: Omit<Play, 'typeName' | 'typeColor'>,
) {
  const type = typeOf(readRows(), owner) ?? UNTYPED
  playStarted.emit({ ...sound, typeName: type.name, typeColor: type.color })
}
