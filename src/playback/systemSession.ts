// The app's standing with the system: background audio, the lock screen, calls and lost speakers.
// Nothing here uses a JavaScript timer, because Android stops them when the screen locks.
import { soundEngine } from '@/audio/engine'
import { readRows } from '@/db/catalog'
import { causeText } from '@/lib/wording'
import {
  giveSpeakerBack,
  listenToSystem,
  showNowPlaying,
  takeSpeaker,
} from '@/platform/systemAudio'
import type { LockScreenCard, SystemEvent, WakeAfter } from '@/platform/systemTypes'
import { isSounding, playRefused, useLive } from './live'
import { describeNowPlaying, type HoldReason } from './nowPlaying'
import { send } from './send'
import { setHeld } from './voices'

/** Outlasts any fade and reverb, and spares the system a new notification for every one-shot. */
export const LINGER_MS = 30_000

const holds = new Set<{ reason: HoldReason }>()
/** `lingering` is the quiet just after a sound or a hold. */
let phase: 'idle' | 'busy' | 'lingering' = 'idle'
let cancelLinger = () => {}
let wasAudible = false
let isHidden = false
/** The engine is stopped for want of anything to play, which the user never sees. */
let isResting = false
let isHeldByCall = false
let shownCard = 'null'

const wakeAfter: WakeAfter = (ms, wake) => soundEngine().wakeAfter(ms, wake)

function rest() {
  isResting = true
  void soundEngine().pause()
}

function wake() {
  isResting = false
  if (useLive.getState().held) return
  // iOS refuses during a call.
  soundEngine()
    .resume()
    .catch(() => onInterrupted())
}

function show(card: LockScreenCard | null) {
  if (JSON.stringify(card) === shownCard) return
  shownCard = JSON.stringify(card)
  showNowPlaying(card).catch((error) =>
    playRefused.emit(`Sound may stop when the screen locks: ${causeText(error)}`),
  )
}

function goIdle() {
  phase = 'idle'
  giveSpeakerBack()
  // A running engine keeps the phone awake, even in silence.
  if (isHidden) rest()
  follow()
}

function follow() {
  const live = useLive.getState()
  if (isSounding(live) || holds.size > 0) {
    cancelLinger()
    phase = 'busy'
  } else if (phase === 'busy') {
    phase = 'lingering'
    cancelLinger = wakeAfter(LINGER_MS, goIdle)
  }

  // A paused playlist keeps its card, so that it can be resumed from the lock screen.
  const hasCard = phase !== 'idle' || (live.playlist !== null && shownCard !== 'null')
  const reasons = [...holds].map(({ reason }) => reason)
  show(hasCard ? describeNowPlaying(readRows(), live, reasons) : null)

  const isAudible = isSounding(live) && !live.held
  if (isAudible && !wasAudible) {
    wake()
    takeSpeaker(wakeAfter)
  }
  wasAudible = isAudible
  if (!live.held) isHeldByCall = false
}

function onInterrupted() {
  if (useLive.getState().held) return
  if (!isSounding(useLive.getState())) return rest()
  setHeld(true)
  isHeldByCall = true
}

function onInterruptionOver(mayGoOn: boolean) {
  if (isHeldByCall && mayGoOn) setHeld(false)
  isHeldByCall = false
  if (isResting && (phase !== 'idle' || !isHidden)) wake()
}

function onSystemEvent(event: SystemEvent) {
  const live = useLive.getState()
  switch (event) {
    case 'play':
      return live.held ? setHeld(false) : send({ t: 'playlist', action: 'play' })
    case 'pause':
      isHeldByCall = false
      return live.tiles.size > 0 ? setHeld(true) : send({ t: 'playlist', action: 'pause' })
    case 'next':
    case 'previous':
      return send({ t: 'playlist', action: event })
    case 'stop':
      return send({ t: 'stop' })
    case 'dismissed':
      return phase === 'idle' ? show(null) : undefined
    case 'interrupted':
      return onInterrupted()
    case 'invitedBack':
    case 'interruptionOver':
      return onInterruptionOver(event === 'invitedBack')
    case 'speakerLost':
      // Nor may the end of a call bring the game back through the phone's own speaker.
      isHeldByCall = false
      return isSounding(live) ? setHeld(true) : undefined
    case 'hidden':
      isHidden = true
      return phase === 'idle' ? rest() : undefined
    case 'shown':
      isHidden = false
      return isResting ? wake() : undefined
  }
}

let isStarted = false

export function startSystemSession() {
  if (isStarted) return
  isStarted = true
  listenToSystem(onSystemEvent)
  useLive.subscribe(follow)
}

/** Keeps the app alive with the screen locked, even in silence. Returns a function that lets go. */
export function holdSystemSession(reason: HoldReason) {
  const hold = { reason }
  holds.add(hold)
  // iOS suspends an app whose engine is not running.
  wake()
  follow()
  return () => {
    holds.delete(hold)
    follow()
  }
}
