// The one way in: every source of control sends its commands here.
import { soundEngine } from '@/audio/engine'
import { adjust, save } from '@/db/catalog'
import { inOrder } from '@/db/changes'
import { playersOf } from '@/db/select'
import { moved } from '@/lib/lists'
import { commandPlaylist, stopPlaylist } from '@/playlists/deck'
import type { Command } from './commands'
import { allStopped, useLive } from './live'
import { playTile, stopTiles } from './tiles'
import { setHeld } from './voices'

export const STOP_ALL_FADE_MS = 500

let fadingUntil = 0

/** Everything fades. Pressed again during that fade, it cuts. */
function stopAll() {
  const now = soundEngine().now()
  const fadeMs = now < fadingUntil ? 0 : STOP_ALL_FADE_MS
  fadingUntil = now + fadeMs / 1000
  stopTiles(useLive.getState().tiles.keys(), fadeMs)
  stopPlaylist(fadeMs)
  soundEngine().effects.cutTails(fadeMs)
  setHeld(false)
  allStopped.emit()
}

function chooseRoom({ effectId, mix, playerId }: Extract<Command, { t: 'effect' }>) {
  const { boardId } = useLive.getState()
  if (playerId) adjust('players', playerId, { effectId, effectMix: mix })
  else if (boardId) adjust('boards', boardId, { boardEffectId: effectId, boardEffectMix: mix })
}

const moveTile = (playerId: string, position: number) =>
  save((catalog) => {
    const player = catalog.players.get(playerId)
    if (!player) return []
    const players = playersOf(catalog, player.boardId)
    return [inOrder('players', moved(players, players.indexOf(player), position))]
  })

export function send(command: Command): void {
  switch (command.t) {
    case 'play':
      return playTile(command.playerId)
    case 'stop':
      return command.playerId ? stopTiles([command.playerId]) : stopAll()
    case 'volume':
      return adjust('players', command.playerId, { volume: command.value })
    case 'effect':
      return chooseRoom(command)
    case 'playlist':
      return commandPlaylist(command.action, command.playlistId)
    case 'reorder':
      return void moveTile(command.playerId, command.position)
  }
}
