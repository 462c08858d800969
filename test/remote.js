// A host on a small board of its own, and ways to knock on it, for any server and link.
import { createSignal } from '@/lib/signal'
import { foresee } from '@/remote/client/foresight'
import { openHost } from '@/remote/host/host'

export async function until(isTrue) {
  for (let tries = 0; !isTrue(); tries++) {
    if (tries > 4000) throw new Error(`Never came true: ${isTrue}`)
    await new Promise((again) => setTimeout(again, 5))
  }
}

export function createStage() {
  const changed = createSignal()
  const players = ['rain', 'door'].map((id) => ({ id, name: id, state: 'stopped', volume: 80 }))
  const stage = {
    board: {
      id: 'b',
      name: 'Crypt 🐉',
      effectId: null,
      mix: 35,
      types: [],
      players,
      playlists: [],
    },
    applied: [],
    read: () => stage.board,
    watch: changed.listen,
    edit(values) {
      stage.board = { ...stage.board, ...values }
      changed.emit()
    },
    apply(command) {
      stage.applied.push(command)
      stage.edit(foresee(stage.board, command))
    },
  }
  return stage
}

/** `view` is what the Host tab would show now. */
export async function startHost(server) {
  const table = { stage: createStage(), wrongCode: () => `${table.view.pairCode}0` }
  const host = await openHost(server, table.stage, {
    changed: (view) => (table.view = view),
    failed: (error) => (table.failure = error),
  })
  return Object.assign(table, host)
}

/** A bare link that records what it is told. It resolves once it has opened, or failed to. */
export function knock(dial, target) {
  return new Promise((resolve) => {
    const guest = { states: [], closed: null }
    guest.link = dial(target, {
      opened: () => resolve(guest),
      state: (state) => guest.states.push(state),
      closed(byHost) {
        guest.closed = { byHost }
        resolve(guest)
      },
    })
    guest.send = (t, values) => guest.link.send({ v: 1, t, ...values })
    guest.ask = (t, values) =>
      new Promise((reply) => guest.link.send({ v: 1, t, ...values }, reply))
  })
}
