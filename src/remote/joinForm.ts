// Reads what is typed on the Join tab, and words what came of it.
import { countText } from '@/lib/wording'
import { isIPv4 } from '@/platform/hostRecord'
import type { Setback } from './client/client'
import { CODE_LENGTH, isCode, MOST_CLIENTS } from './rules'

export interface JoinFields {
  address: string
  port: string
  code: string
}

const withoutSpaces = (typed: string) => typed.replace(/\s/g, '')

/** Takes `ip:port` and a pasted URL apart. Some keypads offer a comma where the dot should be. */
function splitAddress(typed: string) {
  const bare = withoutSpaces(typed).replace(/^\w+:\/\/|\/.*$/g, '')
  const [address = '', ...rest] = bare.replace(/,/g, '.').split(':')
  return { address: address.replace(/\b0+(?=\d)/g, ''), port: rest.join(':') }
}

/** The fields as they will be used, and what is wrong with each. A port in the address wins. */
export function readJoinFields(typed: JoinFields) {
  const split = splitAddress(typed.address)
  const fields: JoinFields = {
    address: split.address,
    port: split.port || withoutSpaces(typed.port),
    code: withoutSpaces(typed.code),
  }
  const port = /^\d+$/.test(fields.port) ? Number(fields.port) : 0
  const problems: Partial<JoinFields> = {
    ...(!isIPv4(fields.address) && {
      address: 'Enter the address that the host shows, such as 192.168.1.20.',
    }),
    ...((port < 1 || port > 65535) && { port: 'Enter the port that the host shows.' }),
    ...(!isCode(fields.code) && { code: `Enter the host’s ${CODE_LENGTH} digits.` }),
  }
  const isValid = Object.keys(problems).length === 0
  return { fields, problems, target: isValid ? { address: fields.address, port } : null }
}

export function setbackText(setback: Setback): string {
  switch (setback.reason) {
    case 'wrong-code':
      return setback.triesLeft > 0
        ? `Wrong code. ${countText(setback.triesLeft, 'try', 'tries')} left.`
        : 'Wrong code three times, so the host closed the connection.'
    case 'wait':
      return `Too many wrong codes. Try again in ${countText(Math.ceil(setback.waitMs / 1000), 'second')}.`
    case 'locked':
      return 'The host has locked pairing after too many wrong codes. Ask for a new code.'
    case 'full':
      return `The host is full: it takes ${MOST_CLIENTS} devices. One must leave before you can join.`
    case 'expired':
      return 'The host has started its server again. Enter its new code.'
    case 'invalid':
      return 'That host could not be understood. Update the app on both devices.'
    case 'unreachable':
      return 'No host answered. Check the address and port, that its server is started, and that both devices are on the same network.'
    case 'lost':
      return 'The connection to the host was lost. Check the network, then join again.'
    case 'closed':
      return 'The host closed the connection.'
  }
}
