// The questions around a session's end: by the flag, after a kill, or long after the game.
import { router } from 'expo-router'
import { readRows } from '@/db/catalog'
import type { GameSession } from '@/db/tables'
import { countText } from '@/lib/wording'
import { ask } from '@/ui/ask'
import { feel } from '@/ui/feel'
import { notify } from '@/ui/notices'
import { removeSession, setEnd } from './edits'
import { gatherPlays } from './plays'
import { resumeRecording, sessionNow, stopRecording, storePlays } from './recorder'
import { recordingOf } from './select'
import { systemText } from './systems'
import { durationText, HOUR_MS, MINUTE_MS, momentText, spokenDuration } from './times'
import { forgottenSince } from './touch'

/** When to end, worked out once the user has answered. */
type Ending = (latest: GameSession) => number

const KEEP = { 'Keep recording': 'plain' } as const

const isShort = (session: GameSession, ending: Ending) =>
  ending(session) - session.startedAt < MINUTE_MS

/** Ends the recording, after a question if it was short. Resolves to whether it is over. */
async function end(session: GameSession, ending: Ending): Promise<boolean> {
  if (isShort(session, ending)) {
    const answer = await ask({
      overline: systemText(session),
      title: 'Save this short session?',
      message: 'It ran for less than a minute. Saving it makes a recap card.',
      answers: { Save: 'main', Discard: 'danger', ...KEEP },
    })
    if (answer === 'Discard' && (await removeSession(session))) {
      stopRecording()
      notify('Session discarded.')
      return true
    }
    if (answer !== 'Save') return false
  }
  const latest = (await storePlays()) && recordingOf(readRows())
  if (!latest) return false
  if (!(await setEnd(latest, ending(latest)))) return false
  stopRecording()
  feel('done')
  router.push(`/recap/${session.id}`)
  return true
}

const lullText = (session: GameSession, since: number) =>
  `Nothing was touched for an hour or more after ${momentText(session, since)}, ` +
  `${durationText(since - session.startedAt)} into the session.`

export async function askToEnd(session: GameSession) {
  const overline = systemText(session)
  const since = forgottenSince()
  if (since !== null) {
    const answer = await ask({
      overline,
      title: 'Was this session left running?',
      message: `${lullText(session, since)} End it there, or count the time up to now.`,
      answers: { 'End at last touch': 'main', End: 'plain', ...KEEP },
    })
    if (answer === 'End at last touch') await end(session, () => since)
    if (answer === 'End') await end(session, sessionNow)
    return
  }
  const confirmed =
    isShort(session, sessionNow) ||
    (await ask({
      overline,
      title: 'End this session?',
      message:
        `${spokenDuration(sessionNow(session) - session.startedAt)} and ` +
        `${countText(session.playCount, 'play')} so far. Its recap card comes next.`,
      answers: { End: 'main', ...KEEP },
    })) === 'End'
  if (confirmed) await end(session, sessionNow)
}

/** For a recording that was cut off when the app last closed. Closing the question resumes it. */
export async function offerToResume(session: GameSession) {
  const { lastAliveAt, playCount } = session
  gatherPlays(session.id)
  const touchedAt = session.lastTouchAt ?? lastAliveAt
  const forgotten = lastAliveAt - touchedAt >= HOUR_MS
  const answer = await ask<string>({
    overline: systemText(session),
    title: 'A session was still recording',
    message:
      `It has ${countText(playCount, 'play')}. Ending it now dates its end to ` +
      `${momentText(session, lastAliveAt)}, when the app last ran.` +
      (forgotten ? ` ${lullText(session, touchedAt)}` : ''),
    answers: {
      Resume: 'main',
      'End now': 'plain',
      ...(forgotten && { 'End at last touch': 'plain' }),
    },
  })
  const endedAt = { 'End now': lastAliveAt, 'End at last touch': touchedAt }[answer ?? '']
  if (endedAt === undefined || !(await end(session, () => endedAt))) resumeRecording(session)
}
