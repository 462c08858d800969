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

/** Six seconds, in 8-bit samples. Browsers take anything under five for a passing chime. */
function silentWav(rate = 8000, length = rate * 6) {
  const words = (...values: number[]) => Uint32Array.from(values)
  const format = words(16, 0x1_0001, rate, rate, 0x8_0001)
  const samples = new Uint8Array(length).fill(128)
  return new Blob(['RIFF', words(36 + length), 'WAVEfmt ', format, 'data', words(length), samples])
}

/** Browsers give the media keys to a page that plays a media element, never to Web Audio alone. */
let standIn: HTMLAudioElement | undefined
let silenceUrl: string | undefined

/** Only a playlist takes the keys, so that a one-shot leaves them with other music. */
function claimKeys(card: LockScreenCard | null) {
  if (!card?.controls.includes('next')) {
    standIn?.removeAttribute('src')
    return standIn?.load()
  }
  standIn ??= Object.assign(new Audio(), { loop: true })
  if (!standIn.src) standIn.src = silenceUrl ??= URL.createObjectURL(silentWav())
  // A refusal costs only the keys.
  if (card.playing) standIn.play().catch(() => {})
  else standIn.pause()
}

export async function showNowPlaying(card: LockScreenCard | null) {
  claimKeys(card)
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
