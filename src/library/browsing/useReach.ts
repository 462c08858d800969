// A list lays out every row that it is given, so it gets a windowful, and more as it scrolls.
import { startTransition, useEffect, useMemo, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { FILE_ROW_HEIGHT } from './FileRow'
import type { Listing } from './useListing'

/** About the height that the heading, search box, filters and bars take. */
const AROUND_LIST = 250
const FEWEST_ROWS = 5
/** Between keystrokes, rows beyond the window would be drawn only to be thrown away. */
const PAUSE_MS = 150

export function useReach({ view, files }: Listing) {
  const windowful = Math.ceil((useWindowDimensions().height - AROUND_LIST) / FILE_ROW_HEIGHT)
  const [reach, setReach] = useState({ view, rows: 0 })
  const rows = Math.max(FEWEST_ROWS, windowful, reach.view === view ? reach.rows : 0)
  const data = useMemo(() => files.slice(0, rows), [files, rows])
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])

  function reachFurther() {
    clearTimeout(timer.current)
    const grow = () => startTransition(() => setReach({ view, rows: rows * 6 }))
    if (rows < files.length) timer.current = setTimeout(grow, PAUSE_MS)
  }
  return { data, reachFurther }
}
