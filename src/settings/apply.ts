import { readRows, useCatalog } from '@/db/catalog'
import { preferencesOf } from '@/db/select'
import { allowFeel } from '@/ui/feel'
import { choosePaint } from '@/ui/paint'

/** Hands the kit its settings, now and whenever they change. */
export function applyPreferences() {
  const apply = () => {
    const { theme, haptics } = preferencesOf(readRows())
    choosePaint(theme)
    allowFeel(haptics)
  }
  apply()
  useCatalog.subscribe((catalog, before) => catalog.settings !== before.settings && apply())
}
