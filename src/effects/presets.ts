// The rooms. `npm run rooms` makes each one's impulse response from its row.

interface EffectPreset {
  id: PresetId
  name: string
  /** How long the sound takes to fall by 60 dB, from 500 Hz to 1 kHz. */
  decaySec: number
  /** The wait before the first reflection. */
  preDelayMs: number
  lowCutHz: number
  highCutHz: number
}

type Row = [name: string, decaySec: number, preDelayMs: number, lowCutHz: number, highCutHz: number]

// Ids are stored on boards, tiles and scenes, so they never change.
const ROWS = {
  dungeon: ['Dungeon', 1.9, 18, 70, 4200],
  tavern: ['Tavern', 0.8, 9, 110, 5500],
  forest: ['Forest', 1.2, 35, 180, 7000],
  'castle-hall': ['Castle Hall', 2.2, 32, 80, 7500],
  crypt: ['Crypt', 2.8, 14, 45, 2200],
  'dragon-lair': ['Dragon Lair', 3.0, 65, 30, 3200],
  battlefield: ['Battlefield', 1.5, 80, 50, 4500],
  alley: ['Alley', 0.9, 12, 140, 8000],
  arena: ['Arena', 1.7, 70, 110, 6500],
  attic: ['Attic', 0.4, 5, 160, 4800],
  canyon: ['Canyon', 2.4, 95, 130, 5500],
  cathedral: ['Cathedral', 3.3, 45, 60, 8500],
  cave: ['Cave', 2.0, 26, 55, 5000],
  cellar: ['Cellar', 0.9, 7, 60, 3000],
  coffin: ['Coffin', 0.2, 1, 120, 1400],
  cottage: ['Cottage', 0.45, 6, 100, 6000],
  courtyard: ['Courtyard', 1.0, 28, 150, 8500],
  'fey-glade': ['Fey Glade', 1.8, 40, 380, 12000],
  forge: ['Forge', 0.9, 8, 170, 10500],
  'ice-cavern': ['Ice Cavern', 2.1, 22, 260, 12000],
  library: ['Library', 0.6, 16, 90, 3600],
  manor: ['Manor', 1.3, 20, 95, 6200],
  marketplace: ['Marketplace', 0.7, 24, 190, 7200],
  mine: ['Mine', 1.4, 11, 65, 3400],
  'prison-cell': ['Prison Cell', 0.7, 4, 130, 7800],
  sewer: ['Sewer', 1.6, 10, 150, 4600],
  'ship-hold': ['Ship Hold', 0.55, 7, 55, 2800],
  starship: ['Starship', 0.6, 5, 220, 11000],
  swamp: ['Swamp', 0.8, 30, 80, 2400],
  temple: ['Temple', 2.0, 38, 100, 9500],
  tent: ['Tent', 0.25, 4, 200, 4000],
  'throne-room': ['Throne Room', 1.6, 27, 75, 6800],
  underwater: ['Underwater', 1.1, 15, 40, 1100],
  well: ['Well', 1.2, 6, 120, 3800],
} satisfies Record<string, Row>

export type PresetId = keyof typeof ROWS

export const EFFECT_PRESETS: readonly Readonly<EffectPreset>[] = Object.entries(ROWS).map(
  ([id, [name, decaySec, preDelayMs, lowCutHz, highCutHz]]) => ({
    id: id as PresetId,
    name,
    decaySec,
    preDelayMs,
    lowCutHz,
    highCutHz,
  }),
)

/** Undefined for None, and for an id that this version does not have. */
export const presetOf = (effectId: string | null) =>
  EFFECT_PRESETS.find(({ id }) => id === effectId)

export const roomName = (effectId: string | null) => presetOf(effectId)?.name ?? null
