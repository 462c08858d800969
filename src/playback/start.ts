import { soundEngine } from '@/audio/engine'
import { readRows, useCatalog } from '@/db/catalog'
import { preferencesOf } from '@/db/select'
import { listenForKeys } from '@/platform/keys'
import { followPlaylistEdits } from '@/playlists/deck'
import { notifyProblem } from '@/ui/notices'
import { gainOf } from './levels'
import { isSounding, playRefused, useLive } from './live'
import { send } from './send'
import { followTileEdits } from './tiles'
import { setHeld } from './voices'

const STOP_ALL_KEY = 's'

/** Makes what sounds follow what is stored, from now on. */
export function startPlayback() {
  const applyMaster = () =>
    soundEngine().setMasterGain(gainOf(preferencesOf(readRows()).masterVolume))
  applyMaster()
  listenForKeys((key) => {
    const stops = key.toLowerCase() === STOP_ALL_KEY
    if (stops) send({ t: 'stop' })
    return stops
  })
  // With nothing left to resume, a hold would only silence what comes next.
  useLive.subscribe((live, before) => isSounding(before) && !isSounding(live) && setHeld(false))
  playRefused.listen(notifyProblem)
  useCatalog.subscribe((catalog, before) => {
    if (catalog.settings !== before.settings) applyMaster()
    followTileEdits(catalog)
    followPlaylistEdits(catalog)
  })
}
