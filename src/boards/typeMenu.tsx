import { readRows } from '@/db/catalog'
import { typesOf } from '@/db/select'
import { UNTYPED } from '@/lib/colors'
import { showMenu } from '@/ui/ask'
import { Swatch } from './Swatch'

interface Request {
  overline: string
  boardId: string
  /** Undefined where the sounds differ in type, and null for untyped. */
  typeId?: string | null
}

/** Offers a board's sound types, and Untyped. */
export const showTypeMenu = (
  { overline, boardId, typeId }: Request,
  choose: (type: { id: string | null; name: string }) => unknown,
) =>
  showMenu(
    { overline, title: 'Sound type' },
    [...typesOf(readRows(), boardId), { ...UNTYPED, id: null }].map((type) => ({
      label: type.name,
      detail: type.id === typeId ? 'Chosen now' : undefined,
      lead: <Swatch color={type.color} />,
      run: () => choose(type),
    })),
  )
