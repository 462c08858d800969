// What the app and the system's own audio controls say to each other.

export type MediaControl = 'play' | 'pause' | 'next' | 'previous' | 'stop'

export type SystemEvent =
  | MediaControl
  /** The user swiped the notification away. */
  | 'dismissed'
  /** A call, an alarm or another app has taken the speaker. */
  | 'interrupted'
  /** That is over, and the system says to go on. */
  | 'invitedBack'
  /** That is over, and going on is left to the user. */
  | 'interruptionOver'
  | 'speakerLost'
  | 'hidden'
  | 'shown'

/** What the lock screen shows. */
export interface LockScreenCard {
  title: string
  detail: string
  playing: boolean
  controls: MediaControl[]
}

/** A timer that runs with the screen locked. Returns its cancel. */
export type WakeAfter = (ms: number, wake: () => void) => () => void
