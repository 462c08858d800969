// Starts and stops tiles, and keeps their voices in step with edits.
import { soundEngine } from '@/audio/engine'
import type { Voice, VoiceEnd } from '@/audio/types'
import { readRows } from '@/db/catalog'
import type { Catalog, SoundPlayer } from '@/db/tables'
import { tapMeans } from './commands'
import { mixedGain } from './levels'
import { playRefused, tileState, useLive, type LiveTile } from './live'
import { MOST_VOICES, voiceToSteal } from './stealing'
import { countPlay, setHeld, startVoice } from './voices'

interface Sounding {
  voice: Voice
  /** As it was when the voice was last told of it. */
  player: SoundPlayer
  gain: number
  live: LiveTile
}

const sounding = new Map<string, Sounding>()
let lastSerial = 0

const publish = () =>
  useLive.setState({ tiles: new Map([...sounding].map(([id, { live }]) => [id, live])) })

function setPhase(tile: Sounding, phase: LiveTile['phase']) {
  tile.live = { ...tile.live, phase }
}

/** Ends a voice within a few ms and frees its place at once. */
function cut(playerId: string) {
  sounding.get(playerId)?.voice.stop(0)
  sounding.delete(playerId)
}

function makeRoom(): boolean {
  if (sounding.size < MOST_VOICES) return true
  const stolen = voiceToSteal(
    [...sounding].map(([playerId, { live, player }]) => ({ ...live, playerId, loop: player.loop })),
  )
  if (stolen) cut(stolen.playerId)
  else playRefused.emit(`${MOST_VOICES} loops are playing. Stop one to play another sound.`)
  return stolen !== undefined
}

/** `fadeInMs` overrides the tile's own, for a scene's crossfade. */
export function playTile(playerId: string, fadeInMs?: number) {
  const catalog = readRows()
  const player = catalog.players.get(playerId)
  const file = player && catalog.audioFiles.get(player.audioFileId)
  if (!player || !file || file.missing) return
  setHeld(false)

  const current = sounding.get(playerId)
  if (current?.live.phase === 'fading') {
    if (player.loop && current.voice.revive(fadeInMs ?? player.fadeInMs)) {
      setPhase(current, 'playing')
      return publish()
    }
  } else if (current && !player.restartOnTap) return
  cut(playerId)
  if (!makeRoom()) return

  const gain = mixedGain(catalog, player)
  const tile: Sounding = {
    player,
    gain,
    live: { phase: 'loading', serial: ++lastSerial },
    voice: startVoice(player, {
      clip: file,
      gain,
      loop: player.loop,
      fadeInMs: fadeInMs ?? player.fadeInMs,
      fadeOutMs: player.fadeOutMs,
      onStart: () => started(tile),
      onEnd: (reason) => ended(tile, reason),
    }),
  }
  sounding.set(playerId, tile)
  publish()
}

function started(tile: Sounding) {
  const { id, name } = tile.player
  if (tile.live.phase === 'loading') setPhase(tile, 'playing')
  publish()
  countPlay(tile.player, { playerId: id, playlistTrackId: null, soundId: id, soundName: name })
}

function ended(tile: Sounding, reason: VoiceEnd) {
  // The end of an earlier voice must never end the play that replaced it.
  if (sounding.get(tile.player.id) !== tile) return
  sounding.delete(tile.player.id)
  publish()
  if (reason === 'unplayable') playRefused.emit(`“${tile.player.name}” could not be played.`)
}

/** Stops with `fadeMs`, or with each tile's own fade-out. */
export function stopTiles(playerIds: Iterable<string>, fadeMs?: number) {
  for (const playerId of playerIds) {
    const tile = sounding.get(playerId)
    if (!tile) continue
    const fade = fadeMs ?? tile.player.fadeOutMs
    if (fade === 0 || tile.live.phase === 'loading') cut(playerId)
    else {
      tile.voice.stop(fade)
      setPhase(tile, 'fading')
    }
  }
  publish()
}

export const tilePositionMs = (playerId: string) => sounding.get(playerId)?.voice.positionMs() ?? 0

/** `touched`: a finger is on it. */
export function preloadTile(playerId: string, touched = false) {
  const catalog = readRows()
  const player = catalog.players.get(playerId)
  const file = player && catalog.audioFiles.get(player.audioFileId)
  if (!player || !file || file.missing) return
  if (tapMeans(tileState(useLive.getState(), playerId), player.restartOnTap) === 'stop') return
  soundEngine().preload(file, { loop: player.loop, touched })
}

/** Brings live voices in line with `catalog`: a deleted tile stops, and levels glide. */
export function followTileEdits(catalog: Catalog, glideMs?: number) {
  for (const [playerId, tile] of sounding) {
    const player = catalog.players.get(playerId)
    if (player?.audioFileId !== tile.player.audioFileId) {
      stopTiles([playerId], 0)
      continue
    }
    const gain = mixedGain(catalog, player)
    if (gain !== tile.gain) tile.voice.setGain(gain, glideMs)
    if (player.loop !== tile.player.loop) tile.voice.setLoop(player.loop)
    Object.assign(tile, { player, gain })
  }
}
