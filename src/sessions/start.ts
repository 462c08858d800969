import { readRows } from '@/db/catalog'
import { listenForKeys } from '@/platform/keys'
import { offerToResume } from './ending'
import { recordingOf } from './select'
import { noteTouch } from './touch'

/** Runs once, after the catalog has opened. */
export function startSessions() {
  listenForKeys(() => {
    noteTouch()
    return false
  })
  const cutOff = recordingOf(readRows())
  if (cutOff) void offerToResume(cutOff)
}
