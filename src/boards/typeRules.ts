import type { SoundType } from '@/db/tables'
import { TYPE_COLORS, UNTYPED } from '@/lib/colors'
import { foldCase } from '@/lib/names'

/** Why a type cannot have this name beside the board's `others`, or null if it can. */
export function typeNameProblem(name: string, others: readonly SoundType[]): string | null {
  const folded = foldCase(name)
  if (folded === foldCase(UNTYPED.name)) return `“${UNTYPED.name}” is kept for sounds with no type.`
  const twin = others.find((type) => type.foldedName === folded)
  return twin ? `A type named “${twin.name}” already exists on this board.` : null
}

export const freeColor = (types: readonly SoundType[]) =>
  Object.values(TYPE_COLORS).find((color) => types.every((type) => type.color !== color)) ??
  TYPE_COLORS.Red
