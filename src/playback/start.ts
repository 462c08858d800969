import { soundEngine } from '@/audio/engine'
import { readRows, useCatalog } from '@/db/catalog'
import { preferencesOf } from '@/db/select'
import { followPlaylistEdits } from '@/playlists/deck'
import { notifyProblem } from '@/ui/notices'
import { gainOf } from './levels'
import { playRefused } from './live'
import { followTileEdits } from './tiles'

/** Makes what sounds follow what is stored, from now on. */
export function startPlayback() {
  const applyMaster = () =>
    soundEngine().setMasterGain(gainOf(preferencesOf(readRows()).masterVolume))
  applyMaster()
  playRefused.listen(notifyProblem)
  useCatalog.subscribe((catalog, before) => {
    if (catalog.settings !== before.settings) applyMaster()
    followTileEdits(catalog)
    followPlaylistEdits(catalog)
  })
}
