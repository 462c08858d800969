// From the sliders' 0 to 100 to the graph's linear gains.
import { typeOf } from '@/db/select'
import type { Catalog } from '@/db/tables'

/** Squared, so that half way sounds about half as loud. */
export const gainOf = (volume: number) => (volume / 100) ** 2

/** A tile's or playlist's own volume under its type's. The master volume is the engine's. */
export const mixedGain = (catalog: Catalog, sound: { volume: number; typeId: string | null }) =>
  gainOf(sound.volume) * gainOf(typeOf(catalog, sound)?.volume ?? 100)
