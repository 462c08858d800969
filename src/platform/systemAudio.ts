// The phone's audio session, lock screen and, on Android, foreground service.
import { AppState, Platform } from 'react-native'
import {
  AudioManager,
  PlaybackNotificationManager as lockScreen,
  type PlaybackControlName,
  type PlaybackNotificationEventName,
} from 'react-native-audio-api'
import type { MediaControl, LockScreenCard, SystemEvent, WakeAfter } from './systemTypes'

const EVENTS: [PlaybackNotificationEventName, SystemEvent][] = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
  ['playbackNotificationDismissed', 'dismissed'],
]

/** The last three are never wanted, but iOS turns them on by itself. */
const CONTROLS: [PlaybackControlName, MediaControl?][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'stop'],
  ['nextTrack', 'next'],
  ['previousTrack', 'previous'],
  ['skipForward'],
  ['skipBackward'],
  ['seekTo'],
]

/** The numbers are Android's for HDMI, USB and Bluetooth LE, which the library has no names for. */
const EXTERNAL_OUTPUT = /^(Wired|Bluetooth A2DP|Other \((9|11|22|26|27)\))/
const OUTPUT_CHECK_MS = 1000

let report: (event: SystemEvent) => void = () => {}
const offered = new Map<PlaybackControlName, boolean>()
let latest: LockScreenCard | null = null
let drawing = Promise.resolve()
let stopWatchingOutputs = () => {}

export function listenToSystem(listener: (event: SystemEvent) => void) {
  report = listener
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' })
  // Unobserved, a call can leave iOS's engine stopped while the context still says it runs.
  // On Android observing takes the audio focus, so there it waits for `takeSpeaker`.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true)
  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
    report(type === 'began' ? 'interrupted' : shouldResume ? 'invitedBack' : 'interruptionOver'),
  )
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') report('speakerLost')
  })
  for (const [name, event] of EVENTS) lockScreen.addEventListener(name, () => report(event))
  AppState.addEventListener('change', (state) => {
    if (state === 'background') report('hidden')
    if (state === 'active') report('shown')
  })
}

async function draw(card: LockScreenCard | null) {
  if (!card) {
    offered.clear()
    return lockScreen.hide()
  }
  const { title, detail, playing, controls } = card
  const state = playing ? 'playing' : 'paused'
  await lockScreen.show({ title, artist: detail, state, speed: playing ? 1 : 0 })
  for (const [name, control] of CONTROLS) {
    const wanted = !!control && controls.includes(control)
    if (offered.get(name) !== wanted) await lockScreen.enableControl(name, wanted)
    offered.set(name, wanted)
  }
}

/** On Android, showing a card also starts the foreground service, and null stops it. */
export function showNowPlaying(card: LockScreenCard | null): Promise<void> {
  latest = card
  // One call at a time: on iOS the library runs them side by side, on state it does not lock.
  const drawn = drawing.then(() => (latest === card ? draw(card) : undefined))
  drawing = drawn.catch(() => {})
  return drawn
}

/** Android sends no event when a speaker drops, so its list of outputs is watched instead. */
function watchOutputs(wakeAfter: WakeAfter) {
  let known: string[] = []
  let cancel: (() => void) | null = () => {}
  async function check() {
    const { availableOutputs } = await AudioManager.getDevicesInfo()
    if (!cancel) return
    const ids = availableOutputs.filter((o) => EXTERNAL_OUTPUT.test(o.category)).map((o) => o.id)
    const lost = known.some((id) => !ids.includes(id))
    known = ids
    cancel = wakeAfter(OUTPUT_CHECK_MS, () => void check())
    if (lost) report('speakerLost')
  }
  void check()
  return () => {
    cancel?.()
    cancel = null
  }
}

/** Call it whenever sound starts or resumes: another app may have taken the speaker for good. */
export function takeSpeaker(wakeAfter: WakeAfter) {
  if (Platform.OS !== 'android') return
  AudioManager.observeAudioInterruptions('gain')
  stopWatchingOutputs()
  stopWatchingOutputs = watchOutputs(wakeAfter)
}

export function giveSpeakerBack() {
  if (Platform.OS !== 'android') return
  AudioManager.observeAudioInterruptions(false)
  stopWatchingOutputs()
}
