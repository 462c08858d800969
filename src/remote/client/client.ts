// The client's side of the protocol, over any link: joining, and finding its way back.
import type { Command } from '@/playback/commands'
import { joinReply, type MirroredBoard, type Refusal } from '../wire/protocol'
import type { Dial, Link, Target } from '../wire/types'
import { startVisit, type Visit } from './visit'

/** Why a client is back at Join. */
export type Setback = Refusal | { reason: 'unreachable' | 'lost' | 'closed' }

export interface ClientView {
  phase: 'idle' | 'joining' | 'joined' | 'reconnecting'
  board: MirroredBoard | null
  setback: Setback | null
}

export type Client = ReturnType<typeof createClient>

const JOIN_MS = 10_000
const RETRY_EVERY_MS = 2000
const RETRY_FOR_MS = 30_000

export function createClient(dial: Dial, changed: (view: ClientView) => void) {
  let view: ClientView = { phase: 'idle', board: null, setback: null }
  let plea: { target: Target; deviceName: string; proof: { code: string } | { token: string } }
  let link: Link | undefined
  let isOpen = false
  let visit: Visit | undefined
  let deadline: ReturnType<typeof setTimeout> | undefined
  let retries: ReturnType<typeof setInterval> | undefined

  const update = (values: Partial<ClientView>) => changed((view = { ...view, ...values }))

  function stopWaiting() {
    clearTimeout(deadline)
    clearInterval(retries)
  }

  function hangUp() {
    visit?.end()
    link?.close()
    visit = link = undefined
    isOpen = false
  }

  function giveUp(setback: Setback | null) {
    stopWaiting()
    // The next try goes on the same connection, until the host closes it.
    if (setback?.reason !== 'wrong-code' || setback.triesLeft === 0) hangUp()
    update({ phase: 'idle', board: null, setback })
  }

  function reconnect() {
    hangUp()
    stopWaiting()
    deadline = setTimeout(() => giveUp({ reason: 'lost' }), RETRY_FOR_MS)
    retries = setInterval(() => isOpen || connect(), RETRY_EVERY_MS)
    update({ phase: 'reconnecting' })
  }

  function closed(byHost: boolean) {
    if (view.phase === 'joining') giveUp({ reason: 'unreachable' })
    else if (view.phase !== 'joined') hangUp()
    else if (byHost) giveUp({ reason: 'closed' })
    else reconnect()
  }

  function ask(on: Link) {
    on.send({ v: 1, t: 'join', deviceName: plea.deviceName, ...plea.proof }, (answer) => {
      if (on !== link) return
      const { data } = joinReply.safeParse(answer)
      if (!data?.ok) return giveUp(data ?? { ok: false, reason: 'invalid' })
      plea.proof = { token: data.token }
      visit = startVisit(on, {
        board(board) {
          stopWaiting()
          update({ phase: 'joined', board })
        },
        silent: reconnect,
        unreadable: () => giveUp({ ok: false, reason: 'invalid' }),
      })
    })
  }

  function connect() {
    hangUp()
    const dialled = dial(plea.target, {
      opened() {
        isOpen = true
        ask(dialled)
      },
      state: (payload) => visit?.receive(payload),
      closed,
    })
    link = dialled
  }

  return {
    join(target: Target, code: string, deviceName: string) {
      if (view.phase !== 'idle') return
      const same =
        isOpen && target.address === plea.target.address && target.port === plea.target.port
      plea = { target, deviceName, proof: { code } }
      deadline = setTimeout(() => giveUp({ reason: 'unreachable' }), JOIN_MS)
      update({ phase: 'joining', setback: null })
      if (link && same) ask(link)
      else connect()
    },
    /** A command given while disconnected is dropped: played later, it would be a surprise. */
    send(command: Command) {
      if (view.phase === 'joined') visit?.send(command)
    },
    leave: () => giveUp(null),
  }
}
