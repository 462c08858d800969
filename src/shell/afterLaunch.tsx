import type { ReactElement } from 'react'
import { useLaunch } from './opening'

function AfterLaunch({ children }: { children: ReactElement }) {
  return useLaunch(({ step }) => step === 'ready') ? children : null
}

/** A navigator's `screenLayout`. The navigators mount while the data opens, and screens after. */
export const afterLaunch = (screen: { route: { name: string }; children: ReactElement }) =>
  screen.route.name === '(tabs)' ? screen.children : <AfterLaunch>{screen.children}</AfterLaunch>
