// Sheets that any code can open, without a screen keeping state for them.
import { Fragment, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { create } from 'zustand'
import { PACE } from './motion'

interface Opened {
  key: number
  node: ReactNode
}

const useOpened = create<Opened[]>(() => [])
let nextKey = 0

/** A sheet hears only of a keyboard that comes after it, and would sit behind one already up. */
function withoutKeyboard(show: () => void) {
  if (!Keyboard.isVisible()) return show()
  Keyboard.dismiss()
  setTimeout(show, PACE.slow)
}

/** Shows the `Tray` that `render` returns, and resolves to what it passes to `close`, or null. */
export function openTray<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const key = nextKey++
    let closed = false
    const node = render((result) => {
      closed = true
      useOpened.setState((opened) => opened.filter((tray) => tray.key !== key), true)
      resolve(result ?? null)
    })
    withoutKeyboard(() => {
      if (!closed) useOpened.setState((opened) => [...opened, { key, node }], true)
    })
  })
}

export const OpenTrays = () =>
  useOpened().map(({ key, node }) => <Fragment key={key}>{node}</Fragment>)
