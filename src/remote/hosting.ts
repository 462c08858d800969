// Start Server and Stop Server, and what the screens show of the server.
import { create } from 'zustand'
import { causeText } from '@/lib/wording'
import { HOST_PORTS, LanError, type LanTrouble } from '@/platform/lanTypes'
import { holdSystemSession } from '@/playback/systemSession'
import { notifyProblem } from '@/ui/notices'
import type { Host, HostView } from './host/host'

export type Hosting =
  { status: 'off'; problem: string | null } | { status: 'starting' } | ({ status: 'on' } & HostView)

export const useHosting = create<Hosting>(() => ({ status: 'off', problem: null }))

const TROUBLES: Record<LanTrouble, string> = {
  busy: `Ports ${HOST_PORTS[0]} to ${HOST_PORTS.at(-1)} are all in use. Close the program that holds them, then start the server again.`,
  'other-tab': 'Another browser window on this computer is hosting. Stop its server first.',
  'no-relay':
    'A browser hosts through the program that serves this page, and it is not answering. Run “npm start”, then start the server again.',
}

const problemText = (error: unknown) =>
  error instanceof LanError ? TROUBLES[error.trouble] : `The server failed: ${causeText(error)}`

let running: { host: Host; letSleep: () => void } | undefined
let stopping: Promise<void> | undefined

export async function startServer() {
  if (useHosting.getState().status !== 'off') return
  useHosting.setState({ status: 'starting' }, true)
  try {
    const [{ hostOwnBoard }] = await Promise.all([import('@/later'), stopping])
    const host = await hostOwnBoard({
      changed: (view) => useHosting.setState({ status: 'on', ...view }, true),
      failed(error) {
        void stopServer(problemText(error))
        notifyProblem('The server has stopped. The Remote tab says why.')
      },
    })
    running = { host, letSleep: holdSystemSession('serving') }
  } catch (error) {
    useHosting.setState({ status: 'off', problem: problemText(error) }, true)
  }
}

export async function stopServer(problem: string | null = null) {
  if (!running) return
  running.letSleep()
  stopping = running.host.stop()
  running = undefined
  useHosting.setState({ status: 'off', problem }, true)
  await stopping
}

export const renewCode = () => running?.host.renewCode()
