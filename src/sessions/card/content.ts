// What a card says, and the same in words for the clipboard and for a screen reader.
import type { GameSession } from '@/db/tables'
import { hashOf } from '@/lib/numbers'
import { countText } from '@/lib/wording'
import {
  activityOf,
  sharesOf,
  TOP_SOUNDS,
  type Counted,
  type Figures,
  type Share,
} from '../figures'
import { systemText, type Finish, type GameSystem } from '../systems'
import { dateText, durationOf, spokenDuration } from '../times'

export const NO_SOUNDS = 'No sounds played'

export interface CardContent {
  system: GameSystem
  finish: Finish
  systemName: string
  date: string
  title: string
  durationMs: number
  plays: number
  top: Counted[]
  shares: Share[]
  activity: number[]
  /** Settles what the plays leave to chance in the drawing. */
  seed: number
}

export function contentOf(session: GameSession, boardName: string, figures: Figures): CardContent {
  const names = session.cardNames ?? {}
  return {
    system: session.system,
    finish: session.finish,
    systemName: systemText(session),
    date: dateText(session, session.startedAt),
    title: session.title ?? boardName,
    durationMs: durationOf(session),
    plays: figures.plays,
    top: figures.sounds
      .filter(({ id }) => names[id] !== null)
      .slice(0, TOP_SOUNDS)
      .map((sound) => ({ ...sound, name: names[sound.id] ?? sound.name })),
    shares: sharesOf(figures.types),
    activity: activityOf(figures),
    seed: hashOf(String(session.startedAt)),
  }
}

export const percentText = ({ percent }: Share) => `${percent || '<1'}%`

export const linesOf = (card: CardContent) => [
  card.title,
  `${card.systemName}, ${card.date}`,
  `${spokenDuration(card.durationMs)}, ${countText(card.plays, 'play')}`,
  ...card.top.map(({ name, count }, at) => `${at + 1}. ${name}, ${countText(count, 'play')}`),
  card.shares.map((share) => `${share.name} ${percentText(share)}`).join(' / ') || NO_SOUNDS,
]

/** Keeps only letters, digits and spaces, so that a title is never a path. */
export function fileNameOf({ title, date }: CardContent) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim()
  return `${[...words].slice(0, 50).join('').trim() || 'Recap'} ${date}.png`
}
