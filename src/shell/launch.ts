// Opens the user's data, then starts what runs for the life of the app.
import { create } from 'zustand'
import { openCatalog, saveFailed } from '@/db/catalog'
import { startEffects } from '@/effects/start'
import { causeText } from '@/lib/wording'
import { startLibrary } from '@/library/start'
import { startPlayback } from '@/playback/start'
import { startSystemSession } from '@/playback/systemSession'
import { startSessions } from '@/sessions/start'
import { applyPreferences } from '@/settings/apply'
import { notifyProblem } from '@/ui/notices'
import { loadTypefaces } from '@/ui/typefaces'

export type Launch = { step: 'opening' | 'ready' } | { step: 'failed'; error: unknown }

export const useLaunch = create<Launch>(() => ({ step: 'opening' }))

export async function launch() {
  useLaunch.setState({ step: 'opening' }, true)
  try {
    await Promise.all([openCatalog(), loadTypefaces()])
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
}
