// A small world with something in every table, and what a backup has to bring back of one.
import { tone } from './sound/make'
import { createWorld } from './world'

const KEPT_TABLES =
  'settings audio_files boards sound_types players playlists tracks scenes sessions play_events'

/** The rows of every table that a backup holds. */
export const keptRows = (database) =>
  Object.fromEntries(
    KEPT_TABLES.split(' ').map((table) => [
      table,
      database.prepare(`SELECT * FROM ${table} ORDER BY id`).all(),
    ]),
  )

export function campaign() {
  const world = createWorld({ theme: 'black', haptics: false, masterVolume: 70 })
  const measured = { waveform: 'z9z', levelDb: -9, peakDb: -6 }
  const sound = (name, hz, values) => world.file(name, tone(hz, 0.05), { ...measured, ...values })
  const [rain, door, lute] = [sound('Rain', 220), sound('Door', 330), sound('Lute', 440)]
  sound('Spare 🐉', 550, { keep: true })

  const crypt = world.board('Crypt Campaign', { boardEffectId: 'tavern' })
  const weather = world.type(crypt, 'Weather', '#2ec4b6', { volume: 60 })
  const loop = world.player(crypt, rain, { type: 'Weather', loop: true, fadeInMs: 2000 })
  world.player(crypt, door, { volume: 55 })
  const inn = world.playlist(crypt, 'Inn', [lute, rain], { shuffle: true })
  world.player(world.board('Night City'), door)

  const mix = {
    loops: [{ playerId: loop.id, volume: 40 }],
    playlist: { playlistId: inn.id, volume: 70 },
    typeVolumes: [{ typeId: weather.id, volume: 50 }],
    effectId: null,
    effectMix: 35,
  }
  world.insert('scenes', { boardId: crypt.id, name: 'Storm', position: 0, mix })

  const [startedAt, endedAt] = [1_700_000_000_000, 1_700_007_200_000]
  const session = world.insert('sessions', {
    ...{ boardId: crypt.id, system: 'pathfinder', title: 'The Descent', finish: 'parchment' },
    ...{ startedAt, endedAt, lastAliveAt: endedAt, utcOffsetMinutes: 60 },
    ...{ state: 'ended', playCount: 3, cardNames: { [loop.id]: 'Downpour' } },
  })
  for (const sequence of [0, 1, 2]) {
    world.insert('play_events', {
      ...{ sessionId: session.id, sequence, at: startedAt + sequence, playerId: loop.id },
      ...{ soundId: loop.id, soundName: 'Rain', typeName: 'Weather', typeColor: weather.color },
    })
  }
  return world
}
