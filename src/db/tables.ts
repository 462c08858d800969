// The tables that are mirrored in memory, and the types of their rows.
import { boards, players, scenes, soundTypes } from './schema/boards'
import { audioFiles } from './schema/library'
import { playlists, tracks } from './schema/playlists'
import { sessions } from './schema/sessions'
import { settings } from './schema/settings'

/** Parents come before their children. Play events stay in SQLite alone: there are too many. */
export const TABLES = {
  settings,
  audioFiles,
  boards,
  soundTypes,
  players,
  playlists,
  tracks,
  scenes,
  sessions,
}

export type TableName = keyof typeof TABLES
export type RowOf<T extends TableName> = (typeof TABLES)[T]['$inferSelect']
export type Catalog = { [T in TableName]: ReadonlyMap<string, RowOf<T>> }

export const TABLE_NAMES = Object.keys(TABLES) as TableName[]

export type Preferences = RowOf<'settings'>
export type AudioFile = RowOf<'audioFiles'>
export type Soundboard = RowOf<'boards'>
export type SoundType = RowOf<'soundTypes'>
export type SoundPlayer = RowOf<'players'>
export type Playlist = RowOf<'playlists'>
export type PlaylistTrack = RowOf<'tracks'>
export type Scene = RowOf<'scenes'>
export type GameSession = RowOf<'sessions'>
