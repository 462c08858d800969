// Sheets that any code can open, without a screen keeping state for them.
import { Fragment, type ReactNode } from 'react'
import { create } from 'zustand'

interface Opened {
  key: number
  node: ReactNode
}

const useOpened = create<Opened[]>(() => [])
let nextKey = 0

/** Shows the `Tray` that `render` returns, and resolves to what it passes to `close`, or null. */
export function openTray<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const key = nextKey++
    const node = render((result) => {
      useOpened.setState((opened) => opened.filter((tray) => tray.key !== key), true)
      resolve(result ?? null)
    })
    useOpened.setState((opened) => [...opened, { key, node }], true)
  })
}

export const OpenTrays = () =>
  useOpened().map(({ key, node }) => <Fragment key={key}>{node}</Fragment>)

export const useAnyTrayOpen = () => useOpened((opened) => opened.length > 0)
