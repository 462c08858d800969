// Takes connections from the local network on a phone.
import { AppState, Platform } from 'react-native'
import TcpSocket from 'react-native-tcp-socket'
import { announceHost } from './discovery'
import type { ListenEvents, Listener } from './lanTypes'
import { listenTcp } from './tcpListener'

/** The native side frees a port a moment after it is told to, and does not say when. */
const RELEASE_MS = 200

export async function listenOn(port: number, events: ListenEvents): Promise<Listener> {
  const lose = () => void close().then(events.lost)
  const stop = await listenTcp(
    TcpSocket.createServer,
    { port, host: '0.0.0.0' },
    { accept: events.accept, lost: lose },
  )
  const stopAnnouncing = announceHost(port)

  // iOS takes the listeners of a suspended app without a word.
  let wasAway = false
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasAway = true
    else if (state === 'active' && wasAway && Platform.OS === 'ios') lose()
  })

  async function close() {
    returns.remove()
    stopAnnouncing()
    stop()
    await new Promise((released) => setTimeout(released, RELEASE_MS))
  }
  return { close }
}
