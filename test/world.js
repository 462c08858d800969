// Builds a user's stored data for a test: rows in a real database file, and the audio they name.
import { createHash, randomUUID } from 'node:crypto'
import Sqlite from 'better-sqlite3'
import { DEFAULT_PREFERENCES, PLAYER_DEFAULTS, PLAYLIST_DEFAULTS } from '../src/db/defaults'
import steps from '../src/db/migrations/steps.json'
import { TYPE_COLORS } from '../src/lib/colors'
import { audioFileRow } from './rows'
import { RATE, wav } from './sound/make'

const BUILT_IN = { Ambient: TYPE_COLORS.Green, SFX: TYPE_COLORS.Orange, Music: TYPE_COLORS.Violet }

const storable = (value) =>
  typeof value === 'boolean'
    ? Number(value)
    : value && typeof value === 'object'
      ? JSON.stringify(value)
      : value

export function createWorld(preferences = {}) {
  const database = new Sqlite(':memory:')
  database.exec(`${steps.join(';')}; PRAGMA user_version = ${steps.length}`)
  /** The bytes of each stored file, by its name in the audio folder. */
  const audio = new Map()
  let order = 0

  /** Adds a row to a table, by its SQL name. */
  function insert(table, values) {
    const row = { id: randomUUID(), ...values }
    const columns = Object.keys(row)
    database
      .prepare(`INSERT INTO ${table} ("${columns.join('","')}") VALUES (${columns.map(() => '?')})`)
      .run(Object.values(row).map(storable))
    return row
  }

  function type(board, name, color, values = {}) {
    const sortOrder = Object.keys(board.types).length
    const row = { boardId: board.id, name, foldedName: name.toLowerCase(), color, sortOrder }
    return (board.types[name] = insert('sound_types', {
      ...row,
      builtIn: false,
      volume: 100,
      ...values,
    }))
  }

  function board(name = 'Crypt Campaign', values = {}) {
    const row = { name, sortOrder: order++, createdAt: 0, boardEffectMix: 35, ...values }
    const made = { ...insert('boards', row), types: {} }
    for (const [each, color] of Object.entries(BUILT_IN)) type(made, each, color, { builtIn: true })
    return made
  }

  /** `content` is samples, stored as a WAV, or a file's bytes, which `values` must describe. */
  function file(displayName, content, { extension = 'wav', ...values } = {}) {
    const id = randomUUID()
    const sampled = content instanceof Float32Array
    const bytes = sampled ? wav(content) : content
    audio.set(`${id}.${extension}`, bytes)
    return insert(
      'audio_files',
      audioFileRow({
        id,
        displayName,
        localUri: `${id}.${extension}`,
        sourceName: `${displayName}.${extension}`,
        hash: createHash('sha256').update(bytes).digest('hex'),
        sizeBytes: bytes.length,
        ...(sampled && { channels: 1, durationMs: Math.round((content.length / RATE) * 1000) }),
        ...values,
      }),
    )
  }

  const player = (onBoard, sound, { type: typeName = 'SFX', ...values } = {}) =>
    insert('players', {
      ...PLAYER_DEFAULTS,
      boardId: onBoard.id,
      name: sound.displayName,
      audioFileId: sound.id,
      typeId: onBoard.types[typeName]?.id ?? null,
      position: order++,
      ...values,
    })

  function playlist(onBoard, name, sounds, values = {}) {
    const row = { boardId: onBoard.id, name, position: order++, typeId: onBoard.types.Music.id }
    const made = insert('playlists', { ...PLAYLIST_DEFAULTS, ...row, ...values })
    const tracks = sounds.map(({ id }, position) =>
      insert('tracks', { playlistId: made.id, audioFileId: id, position, trimDb: 0 }),
    )
    return { ...made, tracks }
  }

  insert('settings', { ...DEFAULT_PREFERENCES, ...preferences })
  return { database, audio, insert, board, type, file, player, playlist }
}
