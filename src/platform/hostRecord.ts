// A host as it is announced over mDNS, and read back from what anyone may have announced.
import { shortened } from '@/lib/names'
import type { NearbyHost } from './lanTypes'

export const SERVICE_TYPE = 'ttsoundboard'

const NAME_LIMIT = 40
/** A TXT entry holds 255 bytes, key included. */
const LONGEST_ENTRY = 240

export const isIPv4 = (text: string) =>
  /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?!$)|$)){4}$/.test(text)

/** The address that other devices are likeliest to reach: a home network's before a VPN's. */
export function likeliestAddress(addresses: readonly string[]): string | null {
  const usable = addresses.filter((each) => isIPv4(each) && !/^(0|127|169\.254)\./.test(each))
  const homeNetworks = [/^192\.168\./, /^172\.20\.10\./, /^10\./, /./]
  return homeNetworks.flatMap((range) => usable.filter((each) => range.test(each)))[0] ?? null
}

/** Percent-encoded, because iOS reads TXT records as ASCII. */
function encodedName(name: string, limit = NAME_LIMIT): string {
  const encoded = encodeURIComponent(shortened(name, limit))
  return encoded.length <= LONGEST_ENTRY ? encoded : encodedName(name, limit - 1)
}

/** The service's own name is random, so that two phones of one name never clash. */
export const hostRecord = (deviceName: string, address: string | null) => ({
  name: `soundboard-${Math.random().toString(36).slice(2, 10)}`,
  txt: { name: encodedName(deviceName), ...(address && { ip: address }) },
})

export interface FoundService {
  port?: number
  addresses?: string[]
  txt?: unknown
}

/** Null for a service that is not resolved yet, or is not one of ours. */
export function readHost({ port, addresses = [], txt }: FoundService): NearbyHost | null {
  const { name, ip } = (txt ?? {}) as Record<string, unknown>
  const address = typeof ip === 'string' && isIPv4(ip) ? ip : likeliestAddress(addresses)
  if (!port || !address || typeof name !== 'string') return null
  try {
    return { name: shortened(decodeURIComponent(name), NAME_LIMIT), address, port }
  } catch {
    return null
  }
}
