// This device as a client, and what the screens show of it.
import { create } from 'zustand'
import type { Send } from '@/playback/commands'
import type { Client, ClientView } from './client/client'
import { useSurroundings } from './surroundings'
import type { Target } from './wire/types'

export const useJoining = create<ClientView>(() => ({ phase: 'idle', board: null, setback: null }))

/** Long enough for the host to store the move, and short enough to show that it did not. */
const MOVE_PATIENCE_MS = 1500

let client: Client | undefined

export async function joinHost(target: Target, code: string) {
  const { createSocketClient } = await import('@/later')
  client ??= createSocketClient((view) => useJoining.setState(view, true))
  client.join(target, code, useSurroundings.getState().deviceName)
}

export const leaveHost = () => client?.leave()

export const sendToHost: Send = (command) => client?.send(command)

/** Resolves once the host's board shows the move, or has had its chance to. */
export function moveOnHost(playerId: string, position: number): Promise<void> {
  sendToHost({ t: 'reorder', playerId, position })
  return new Promise((resolve) => {
    const timer = setTimeout(settle, MOVE_PATIENCE_MS)
    const unsubscribe = useJoining.subscribe(
      ({ board }) => board?.players[position]?.id === playerId && settle(),
    )
    function settle() {
      clearTimeout(timer)
      unsubscribe()
      resolve()
    }
  })
}
