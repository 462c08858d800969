// Announces this computer's host over mDNS, and watches for others.
import type { EventEmitter } from 'node:events'
import { hostname, networkInterfaces } from 'node:os'
import Bonjour from 'bonjour-service'
import { hostRecord, likeliestAddress, readHost, SERVICE_TYPE } from '@/platform/hostRecord'
import type { Surroundings } from '@/platform/lanTypes'

const LOOK_AGAIN_MS = 3000

export const ownAddresses = () =>
  Object.values(networkInterfaces()).flatMap((all = []) => all.map(({ address }) => address))

export const isLoopback = (address: string) => address.startsWith('127.')

function mdnsOptions(only: string | undefined): object {
  if (!only) return {}
  // On loopback nothing is multicast: the process only hears itself.
  if (isLoopback(only)) return { interface: only, ip: only, multicast: false }
  return { interface: only, bind: '0.0.0.0' }
}

/** `only` keeps it to the interface with that address. */
export function createDiscovery(only: string | undefined) {
  const deviceName = hostname().replace(/\.local$/, '')
  const address = () => only ?? likeliestAddress(ownAddresses())
  let shared: Bonjour | undefined
  let users = 0

  /** The mDNS socket is open only while something uses it. */
  function borrow() {
    if (!shared) {
      const warn = (error: Error) => console.error(`Hosts cannot be discovered: ${error.message}`)
      shared = new Bonjour(mdnsOptions(only), warn)
      // A failure to bind bypasses the callback above, and would end the process.
      ;(shared as unknown as { server: { mdns: EventEmitter } }).server.mdns.on('error', warn)
    }
    const bonjour = shared
    users++
    const giveBack = () => {
      if (--users > 0) return
      bonjour.destroy()
      shared = undefined
    }
    return { bonjour, giveBack }
  }

  function announce(port: number): () => void {
    const { bonjour, giveBack } = borrow()
    const record = hostRecord(deviceName, address())
    // Under the computer's own name, these records would clash with those of its system.
    const host = `${record.name}.local`
    const service = bonjour.publish({ ...record, host, port, type: SERVICE_TYPE, probe: false })
    return () => void service.stop(giveBack)
  }

  function watch(report: (surroundings: Surroundings) => void): () => void {
    const { bonjour, giveBack } = borrow()
    const browser = bonjour.find({ type: SERVICE_TYPE })
    const update = () => {
      const hosts = browser.services.flatMap((service) => readHost(service) ?? [])
      report({ deviceName, address: address(), denied: false, hosts })
    }
    browser.on('up', update).on('down', update)
    const timer = setInterval(() => {
      if (address()) browser.update()
      update()
    }, LOOK_AGAIN_MS)
    update()
    return () => {
      clearInterval(timer)
      browser.stop()
      giveBack()
    }
  }

  return { announce, watch }
}
