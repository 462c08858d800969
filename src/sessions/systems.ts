// The game systems that a session can be played in.
import type { GameSession } from '@/db/tables'

export type GameSystem = GameSession['system']
export type Finish = GameSession['finish']

export const SYSTEM_NAMES: Record<GameSystem, string> = {
  dnd: 'Dungeons & Dragons',
  pathfinder: 'Pathfinder',
  coc: 'Call of Cthulhu',
  oneRing: 'The One Ring',
  vtm: 'Vampire: The Masquerade',
  cyberpunkRed: 'Cyberpunk RED',
  other: 'Other',
}

export const FINISH_NAMES: Record<Finish, string> = { dark: 'Dark', parchment: 'Parchment' }

/** In characters as people see them. */
export const SESSION_LIMITS = { title: 60, systemName: 40, cardName: 40 }

/** What the game master says about a session, at its start or later. */
export type SessionDetails = Pick<GameSession, 'system' | 'systemOtherName' | 'title'>

export const systemText = ({ system, systemOtherName }: SessionDetails) =>
  system === 'other' ? (systemOtherName ?? 'Game night') : SYSTEM_NAMES[system]
