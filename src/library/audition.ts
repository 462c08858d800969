// Listening to one file, apart from the live mix. It never counts as a play.
import { create } from 'zustand'
import { soundEngine } from '@/audio/engine'
import type { Voice } from '@/audio/types'
import type { AudioFile } from '@/db/tables'
import { causeText } from '@/lib/wording'
import { openAuditionPlayer, systemPlays } from '@/platform/auditionPlayer'
import type { SourceFile } from '@/platform/fileTypes'
import { storedSource } from '@/platform/sourceFiles'
import { allStopped } from '@/playback/live'
import { notifyProblem } from '@/ui/notices'
import type { Candidate } from './importing/examine'

/** Something that is sounding. */
interface Listening {
  positionMs(): number
  seek(ms: number): void
  stop(): void
}

export interface Audible {
  key: unknown
  name: string
  durationMs: number
  /** Null where it cannot be heard. `onEnd` is told why, if it failed. */
  start: ((fromMs: number, onEnd: (problem?: string) => void) => Promise<Listening>) | null
}

type Start = NonNullable<Audible['start']>

const throughSystem =
  (open: () => Promise<SourceFile>): Start =>
  async (fromMs, onEnd) => {
    const loan = (await open()).lend()
    const player = await openAuditionPlayer(loan.uri)
    let begun = false
    const begin = () => {
      begun = true
      if (fromMs > 0) void player.seekTo(fromMs / 1000)
      player.play()
    }
    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error || status.didJustFinish) onEnd(status.error ?? undefined)
      else if (status.isLoaded && !begun) begin()
    })
    if (player.isLoaded) begin()
    return {
      positionMs: () => (begun ? player.currentTime * 1000 : fromMs),
      seek: (ms) => void player.seekTo(ms / 1000),
      stop() {
        updates.remove()
        player.pause()
        player.remove()
        player.release()
        loan.release()
      },
    }
  }

/** For what the system's player cannot read: a dry voice in the graph. */
const throughGraph =
  (clip: AudioFile): Start =>
  async (fromMs, onEnd) => {
    const play = (offsetMs: number) => {
      const next: Voice = soundEngine().play({
        clip,
        offsetMs,
        gain: 1,
        loop: false,
        bus: 'audition',
        onEnd: (reason) =>
          next === voice &&
          onEnd(reason === 'finished' || reason === 'stopped' ? undefined : `It is ${reason}.`),
      })
      return next
    }
    let voice = play(fromMs)
    return {
      positionMs: () => voice.positionMs(),
      seek(ms) {
        voice.stop(0)
        voice = play(ms)
      },
      stop: () => voice.stop(0),
    }
  }

export const storedSound = (file: AudioFile): Audible => ({
  key: file.id,
  name: file.displayName,
  durationMs: file.durationMs,
  start: file.missing
    ? null
    : systemPlays(file.codec)
      ? throughSystem(() => storedSource(file.localUri))
      : throughGraph(file),
})

export const offeredSound = ({ source, facts }: Candidate, name: string): Audible => ({
  key: source,
  name,
  durationMs: facts.durationMs,
  start: systemPlays(facts.codec) ? throughSystem(async () => source) : null,
})

interface Audition {
  sound: Audible | null
  /** Null while it opens. */
  listening: Listening | null
}

export const useAudition = create<Audition>(() => ({ sound: null, listening: null }))

export function stopAudition() {
  useAudition.getState().listening?.stop()
  useAudition.setState({ sound: null, listening: null })
}

allStopped.listen(stopAudition)

export async function audition(chosen: Audible, fromMs = 0) {
  stopAudition()
  if (!chosen.start) return
  // A copy, so that an earlier start of the same sound can tell that it has been replaced.
  const sound = { ...chosen }
  const isCurrent = () => useAudition.getState().sound === sound
  const end = (problem?: string) => {
    if (!isCurrent()) return
    stopAudition()
    if (problem) notifyProblem(`“${sound.name}” could not be played. ${problem}`)
  }
  useAudition.setState({ sound })
  try {
    const listening = await chosen.start(fromMs, end)
    if (isCurrent()) useAudition.setState({ listening })
    else listening.stop()
  } catch (error) {
    end(causeText(error))
  }
}
