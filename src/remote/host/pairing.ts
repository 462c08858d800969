// Who may join. Four digits are soon guessed, so wrong ones cost time and then lock the door.
import { getRandomValues, randomUUID } from 'expo-crypto'
import { CODE_LENGTH, TRIES_A_CONNECTION } from '../rules'
import type { Refusal } from '../wire/protocol'

const FIRST_WAIT_MS = 5000
const MOST_WRONG_CODES = 20
const MOST_TOKENS = 64

function randomCode() {
  const [random = 0] = getRandomValues(new Uint32Array(1))
  return String(random % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0')
}

export function createPairing() {
  const strikes = new Map<string, { count: number; waitUntil: number }>()
  const tokens: string[] = []
  let code = randomCode()
  let wrongCodes = 0
  const isLocked = () => wrongCodes >= MOST_WRONG_CODES

  return {
    code: () => code,
    isLocked,

    /** Null if `typed` is right. `tried` is how often this connection has been wrong. */
    refuse(typed: string | undefined, address: string, tried: number): Refusal | null {
      if (isLocked()) return { ok: false, reason: 'locked' }
      const record = strikes.get(address) ?? { count: 0, waitUntil: 0 }
      const waitMs = Math.ceil(record.waitUntil - performance.now())
      if (tried === 0 && waitMs > 0) return { ok: false, reason: 'wait', waitMs }
      if (typed === code) {
        strikes.delete(address)
        return null
      }
      wrongCodes++
      const rounds = ++record.count / TRIES_A_CONNECTION
      if (Number.isInteger(rounds)) {
        record.waitUntil = performance.now() + FIRST_WAIT_MS * 2 ** (rounds - 1)
      }
      strikes.set(address, record)
      return { ok: false, reason: 'wrong-code', triesLeft: TRIES_A_CONNECTION - tried - 1 }
    },

    /** A token lets a dropped client back in without the code. */
    issueToken() {
      const token = randomUUID()
      tokens.push(token)
      if (tokens.length > MOST_TOKENS) tokens.shift()
      return token
    },
    knows: (token: string) => tokens.includes(token),

    /** Clients that have joined stay. */
    renew() {
      const old = code
      while (code === old) code = randomCode()
      wrongCodes = 0
      strikes.clear()
    },
  }
}
