// The phone's place on the local network, and the hosts around it.
import { checkLocalNetworkAccess } from '@generac/react-native-local-network-permission'
import NetInfo from '@react-native-community/netinfo'
import * as Device from 'expo-device'
import { AppState } from 'react-native'
import Zeroconf from 'react-native-zeroconf'
import { createSignal } from '@/lib/signal'
import { hostRecord, likeliestAddress, readHost, SERVICE_TYPE } from './hostRecord'
import type { Surroundings } from './lanTypes'

// Left alone, NetInfo polls a Google address to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false })

const deviceName = Device.deviceName ?? Device.modelName ?? 'Phone'
const zeroconf = new Zeroconf()
const servicesChanged = createSignal()
let ownService: string | null = null

zeroconf.on('update', servicesChanged.emit)
// Android cannot withdraw a service until it has been published.
zeroconf.on('published', ({ name }) => name !== ownService && zeroconf.unpublishService(name))

/** Reports the Wi-Fi or Ethernet address at once, and whenever it changes. */
function watchAddress(report: (address: string | null) => void) {
  let last: string | null | undefined
  return NetInfo.addEventListener((state) => {
    const known = (state.type === 'wifi' || state.type === 'ethernet') && state.details.ipAddress
    const address = likeliestAddress(known ? [known] : [])
    if (address !== last) report((last = address))
  })
}

/** Lets other devices find this one. Returns a function that stops. */
export function announceHost(port: number): () => void {
  const withdraw = () => {
    if (ownService) zeroconf.unpublishService(ownService)
    ownService = null
  }
  const unwatch = watchAddress((address) => {
    withdraw()
    const { name, txt } = hostRecord(deviceName, address)
    ownService = name
    zeroconf.publishService(SERVICE_TYPE, 'tcp', 'local.', name, port, txt)
  })
  return () => {
    unwatch()
    withdraw()
  }
}

/** For one watcher at a time. Returns a function that stops. */
export function watchSurroundings(report: (surroundings: Surroundings) => void): () => void {
  let wifiAddress: string | null = null
  let denied = false
  let watching = true

  function update() {
    if (!watching) return
    const services = zeroconf.getServices()
    // NetInfo knows no address when the phone is itself the hotspot, but its own service has one.
    const address = wifiAddress ?? likeliestAddress(services[ownService ?? '']?.addresses ?? [])
    const hosts = Object.values(services).flatMap((service) => readHost(service) ?? [])
    report({ deviceName, address, denied, hosts })
  }
  async function look() {
    denied = !(await checkLocalNetworkAccess())
    if (watching) zeroconf.scan(SERVICE_TYPE, 'tcp', 'local.')
  }

  const stopListening = servicesChanged.listen(update)
  const unwatch = watchAddress((address) => {
    wifiAddress = address
    update()
    void look()
  })
  // The user may be back from Settings with the permission given, or the hotspot on.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && void look())
  return () => {
    watching = false
    stopListening()
    unwatch()
    returns.remove()
    zeroconf.stop()
  }
}
