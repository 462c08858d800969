// Keeps the bus of each sounding tile and playlist in the room that the catalog gives it.
import { shallow } from 'zustand/shallow'
import { soundEngine } from '@/audio/engine'
import { MOST_ROOMS, type RoomChoice } from '@/audio/types'
import { readRows } from '@/db/catalog'
import { playersOf } from '@/db/select'
import type { Playlist, SoundPlayer } from '@/db/tables'
import { playRefused, useLive } from '@/playback/live'
import { IMPULSES } from './impulses'
import { EFFECT_PRESETS, presetOf, roomName } from './presets'
import { shareRooms } from './sharing'

type Owner = SoundPlayer | Playlist

interface Sounding {
  /** As it was when it started, for a row that is deleted while it fades. */
  owner: Owner
  voices: number
  /** The room that the user has been told it cannot have. */
  refused?: string
}

/** Nothing plays on this bus. It keeps the open board's room built for the next tap. */
const STANDBY_BUS = 'open board'

const sounding = new Map<string, Sounding>()
const placed = new Map<string, RoomChoice>()

function choiceOf(effectId: string | null, mix: number): RoomChoice | null {
  const preset = presetOf(effectId)
  return preset ? { effectId: preset.id, impulse: IMPULSES[preset.id], mix } : null
}

function boardRoom(boardId: string | null) {
  const board = readRows().boards.get(boardId ?? '')
  return board ? choiceOf(board.boardEffectId, board.boardEffectMix) : null
}

const ownRoom = (owner: Owner) =>
  'effectId' in owner ? choiceOf(owner.effectId, owner.effectMix) : null

function load(room: RoomChoice) {
  soundEngine()
    .effects.prepare(room)
    .catch(() => playRefused.emit(`The ${roomName(room.effectId)} room could not be loaded.`))
}

function place(bus: string, room: RoomChoice | null) {
  const before = placed.get(bus) ?? null
  if (shallow(room, before)) return
  if (room) placed.set(bus, room)
  else placed.delete(bus)
  if (room && room.effectId !== before?.effectId) load(room)
  soundEngine().effects.setRoom(bus, room)
}

/** Brings every bus in line with the catalog and with the board that is open. */
export function followRooms() {
  const open = boardRoom(useLive.getState().boardId)
  const claims = [...sounding].map(([bus, sound]) => {
    const owner = readRows().players.get(bus) ?? sound.owner
    const board = boardRoom(owner.boardId)
    return { sound, owner, board, wanted: ownRoom(owner) ?? board, held: placed.get(bus) ?? null }
  })
  const rooms = shareRooms(open, claims)
  place(STANDBY_BUS, open)
  claims.forEach(({ sound, owner, wanted }, index) => {
    const room = rooms[index] ?? null
    place(owner.id, room)
    const refused = room === wanted ? undefined : wanted?.effectId
    if (refused && refused !== sound.refused) {
      const instead = room ? `in ${roomName(room.effectId)}` : 'with no room'
      playRefused.emit(
        `Only ${MOST_ROOMS} rooms can sound at once. “${owner.name}” plays ${instead}.`,
      )
    }
    sound.refused = refused
  })
}

/** A failure is told when the room is used, which tries again. */
const prepareQuietly = (room: RoomChoice | null) =>
  room &&
  soundEngine()
    .effects.prepare(room)
    .catch(() => {})

/** Loads the rooms of the open board's tiles, so that a first tap is already in its room. */
export function prepareTileRooms() {
  for (const player of playersOf(readRows(), useLive.getState().boardId ?? '')) {
    void prepareQuietly(ownRoom(player))
  }
}

/** For while rooms are on offer. One at a time, which leaves the decoder free for a tap. */
export async function prepareEveryRoom() {
  for (const { id } of EFFECT_PRESETS) await prepareQuietly(choiceOf(id, 0))
}

/**
 * Puts the bus of a tile or playlist in its room, just before a voice sounds on it. Returns what to
 * call when that voice has ended.
 */
export function placeInRoom(owner: Owner): () => void {
  const sound = sounding.get(owner.id) ?? { owner, voices: 0 }
  sound.voices++
  sounding.set(owner.id, sound)
  followRooms()
  return () => {
    if (--sound.voices > 0) return
    sounding.delete(owner.id)
    place(owner.id, null)
    followRooms()
  }
}
