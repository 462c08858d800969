// All that needs socket.io or zod. Reach it through `import()`, so that launch never pays for it.
import { createClient, type ClientView } from './client/client'
import { openHost, type HostEvents } from './host/host'
import { ownStage } from './host/stage'
import { dialSocket } from './wire/socketLink'
import { createSocketServer } from './wire/socketServer'

export const hostOwnBoard = (events: HostEvents) => openHost(createSocketServer(), ownStage, events)

export const createSocketClient = (changed: (view: ClientView) => void) =>
  createClient(dialSocket, changed)
