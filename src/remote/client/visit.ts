// One paired connection: takes the host's states, sends commands, and notices when it goes quiet.
import type { Command } from '@/playback/commands'
import { aliveReply, stateMessage, type MirroredBoard } from '../wire/protocol'
import type { Link } from '../wire/types'
import { foresee } from './foresight'
import { createOutbox, sliderKey } from './outbox'

const ALIVE_EVERY_MS = 2000
/** Soon after a command, so that a host with paused timers sends what it still holds back. */
const ALIVE_AFTER_COMMAND_MS = 150
const SILENCE_MS = 8000

interface VisitEvents {
  board(board: MirroredBoard | null): void
  /** The host has stopped answering. */
  silent(): void
  unreadable(): void
}

export type Visit = ReturnType<typeof startVisit>

export function startVisit(link: Link, events: VisitEvents) {
  let rev = -1
  let board: MirroredBoard | null = null
  /** Slider moves that the host's state may not show yet. */
  const unconfirmed = new Map<string, Command>()
  const transmitted = new WeakSet<Command>()
  let aliveTimer = setTimeout(checkHost, ALIVE_EVERY_MS)
  let silenceTimer: ReturnType<typeof setTimeout> | undefined

  const show = () => events.board(board && [...unconfirmed.values()].reduce(foresee, board))

  const outbox = createOutbox((command) => {
    transmitted.add(command)
    link.send({ v: 1, ...command })
    clearTimeout(aliveTimer)
    aliveTimer = setTimeout(checkHost, ALIVE_AFTER_COMMAND_MS)
  })

  function checkHost() {
    const asked = [...unconfirmed].filter(([, command]) => transmitted.has(command))
    aliveTimer = setTimeout(checkHost, ALIVE_EVERY_MS)
    silenceTimer ??= setTimeout(events.silent, SILENCE_MS)
    link.send({ v: 1, t: 'alive' }, (answer) => {
      clearTimeout(silenceTimer)
      silenceTimer = undefined
      const { data } = aliveReply.safeParse(answer)
      if (!data) return events.unreadable()
      if (data.rev > rev) link.send({ v: 1, t: 'sync' })
      // The host sends its state before this answer, and that state stands.
      for (const [key, command] of asked)
        if (unconfirmed.get(key) === command) unconfirmed.delete(key)
      if (asked.length > 0) show()
    })
  }

  return {
    receive(payload: unknown) {
      const { data } = stateMessage.safeParse(payload)
      if (!data) return events.unreadable()
      if (data.rev < rev) return
      ;({ rev, board } = data)
      show()
    },
    send(command: Command) {
      outbox.add(command)
      const key = sliderKey(command)
      if (key === null) return
      unconfirmed.set(key, command)
      show()
    },
    end() {
      outbox.clear()
      clearTimeout(aliveTimer)
      clearTimeout(silenceTimer)
    },
  }
}
