// Each room's impulse response, as a bundled asset. Naming one here does not load it.
import alley from '@assets/rooms/alley.wav'
import arena from '@assets/rooms/arena.wav'
import attic from '@assets/rooms/attic.wav'
import battlefield from '@assets/rooms/battlefield.wav'
import canyon from '@assets/rooms/canyon.wav'
import castleHall from '@assets/rooms/castle-hall.wav'
import cathedral from '@assets/rooms/cathedral.wav'
import cave from '@assets/rooms/cave.wav'
import cellar from '@assets/rooms/cellar.wav'
import coffin from '@assets/rooms/coffin.wav'
import cottage from '@assets/rooms/cottage.wav'
import courtyard from '@assets/rooms/courtyard.wav'
import crypt from '@assets/rooms/crypt.wav'
import dragonLair from '@assets/rooms/dragon-lair.wav'
import dungeon from '@assets/rooms/dungeon.wav'
import feyGlade from '@assets/rooms/fey-glade.wav'
import forest from '@assets/rooms/forest.wav'
import forge from '@assets/rooms/forge.wav'
import iceCavern from '@assets/rooms/ice-cavern.wav'
import library from '@assets/rooms/library.wav'
import manor from '@assets/rooms/manor.wav'
import marketplace from '@assets/rooms/marketplace.wav'
import mine from '@assets/rooms/mine.wav'
import prisonCell from '@assets/rooms/prison-cell.wav'
import sewer from '@assets/rooms/sewer.wav'
import shipHold from '@assets/rooms/ship-hold.wav'
import starship from '@assets/rooms/starship.wav'
import swamp from '@assets/rooms/swamp.wav'
import tavern from '@assets/rooms/tavern.wav'
import temple from '@assets/rooms/temple.wav'
import tent from '@assets/rooms/tent.wav'
import throneRoom from '@assets/rooms/throne-room.wav'
import underwater from '@assets/rooms/underwater.wav'
import well from '@assets/rooms/well.wav'
import type { PresetId } from './presets'

export const IMPULSES: Record<PresetId, number> = {
  alley,
  arena,
  attic,
  battlefield,
  canyon,
  'castle-hall': castleHall,
  cathedral,
  cave,
  cellar,
  coffin,
  cottage,
  courtyard,
  crypt,
  'dragon-lair': dragonLair,
  dungeon,
  'fey-glade': feyGlade,
  forest,
  forge,
  'ice-cavern': iceCavern,
  library,
  manor,
  marketplace,
  mine,
  'prison-cell': prisonCell,
  sewer,
  'ship-hold': shipHold,
  starship,
  swamp,
  tavern,
  temple,
  tent,
  'throne-room': throneRoom,
  underwater,
  well,
}
