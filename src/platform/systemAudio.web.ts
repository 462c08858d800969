// The browser's media controls and the keyboard's media keys.
import type { MediaControl, LockScreenCard, SystemEvent, WakeAfter } from './systemTypes'

const ACTIONS: [MediaSessionAction, MediaControl][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'stop'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
]

let report: (event: SystemEvent) => void = () => {}

export function listenToSystem(listener: (event: SystemEvent) => void) {
  report = listener
}

export async function showNowPlaying(card: LockScreenCard | null) {
  const { mediaSession } = navigator
  mediaSession.metadata = card && new MediaMetadata({ title: card.title, artist: card.detail })
  mediaSession.playbackState = !card ? 'none' : card.playing ? 'playing' : 'paused'
  for (const [action, control] of ACTIONS) {
    const offered = card?.controls.includes(control)
    mediaSession.setActionHandler(action, offered ? () => report(control) : null)
  }
}

// A browser shares the speaker with whatever else plays.
export function takeSpeaker(_wakeAfter: WakeAfter) {}
export function giveSpeakerBack() {}
