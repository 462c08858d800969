// Waits for the user's data, then starts what runs for the life of the app.
import { soundEngine } from '@/audio/engine'
import { readRows, saveFailed } from '@/db/catalog'
import { startEffects } from '@/effects/start'
import { causeText } from '@/lib/wording'
import { startLibrary } from '@/library/start'
import { prepareAudioFolder } from '@/platform/audioFolder'
import { startPlayback } from '@/playback/start'
import { startSystemSession } from '@/playback/systemSession'
import { startSessions } from '@/sessions/start'
import { applyPreferences } from '@/settings/apply'
import { notifyProblem } from '@/ui/notices'
import { openData, useLaunch } from './opening'

export async function launch() {
  if (useLaunch.getState().step === 'failed') useLaunch.setState({ step: 'opening' }, true)
  // Takes a while to make, which is free now.
  soundEngine()
  // Nothing below this may run on data that did not open: clean-up would take it for empty.
  try {
    await openData()
  } catch (error) {
    return useLaunch.setState({ step: 'failed', error }, true)
  }
  saveFailed.listen((error) => notifyProblem(`That change was not saved: ${causeText(error)}`))
  applyPreferences()
  startPlayback()
  startEffects()
  startSystemSession()
  startLibrary()
  startSessions()
  useLaunch.setState({ step: 'ready' }, true)
  // A browser that refused to make the storage persistent may agree once the app is used more.
  if (readRows().boards.size > 0) prepareAudioFolder().catch(() => undefined)
}
