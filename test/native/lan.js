// The local network as the phone's native modules see it. Tests set these fields.
import { ownLoopback } from '../loopback'

export const lanDouble = {
  /** Where "every interface" really is: nothing may leave this machine. */
  loopback: ownLoopback(),
  /** What NetInfo reports. */
  connection: { type: 'wifi', details: { ipAddress: '192.168.1.20' } },
  /** What this phone's own mDNS service resolves to. */
  ownAddresses: ['fe80::1', '192.168.1.20'],
  permitted: true,
  /** Every mDNS service on the network, by name. */
  services: new Map(),
  /** The open `net` servers, by the library's id for them. */
  servers: new Map(),
}
