// Start Server and Stop Server in a board's bottom bar.
import { useEffect } from 'react'
import { BarButton } from '@/ui/BarButton'
import { Busy } from '@/ui/Blank'
import { Problem } from '@/ui/Field'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { HostDetails } from './HostDetails'
import { startServer, stopServer, useHosting } from './hosting'
import { NetworkTrouble } from './NetworkTrouble'
import { SERVER_SWITCH } from './serverSwitch'
import { keepSurroundingsFresh } from './surroundings'

function HostTray({ onClose }: { onClose: () => void }) {
  const hosting = useHosting()
  useEffect(() => keepSurroundingsFresh(), [])
  return (
    <Tray overline="Remote" title="Host this board" onClose={onClose}>
      <NetworkTrouble />
      {hosting.status === 'on' && (
        <>
          <HostDetails {...hosting} />
          <Txt kind="meta" tone="muted">
            Hold Server to see this again. A tap stops it.
          </Txt>
        </>
      )}
      {hosting.status === 'starting' && <Busy label="Starting the server" />}
      {hosting.status === 'off' && <Problem text={hosting.problem} />}
    </Tray>
  )
}

const showDetails = () => void openTray((close) => <HostTray onClose={close} />)

function start() {
  void startServer()
  showDetails()
}

export function ServerControl() {
  const status = useHosting((hosting) => hosting.status)
  const on = status === 'on'
  return (
    <BarButton
      {...SERVER_SWITCH[status]}
      text="Server"
      lit={on}
      onPress={on ? () => void stopServer() : start}
      onLongPress={on ? showDetails : undefined}
    />
  )
}
