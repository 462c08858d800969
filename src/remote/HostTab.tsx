import { StyleSheet } from 'react-native'
import { Button } from '@/ui/Button'
import { Problem } from '@/ui/Field'
import { Panel } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { HostDetails } from './HostDetails'
import { startServer, stopServer, useHosting } from './hosting'
import { MOST_CLIENTS } from './rules'
import { SERVER_SWITCH } from './serverSwitch'

export function HostTab() {
  const hosting = useHosting()
  const on = hosting.status === 'on'
  return (
    <>
      {on ? (
        <HostDetails {...hosting} />
      ) : (
        <Panel style={styles.panel}>
          <Txt>Server is off</Txt>
          <Txt kind="meta" tone="muted">
            Start it, and up to {MOST_CLIENTS} devices on this network can control the board that
            you have open. The sound still plays here, and your files stay here.
          </Txt>
          {hosting.status === 'off' && <Problem text={hosting.problem} />}
        </Panel>
      )}
      <Button
        {...SERVER_SWITCH[hosting.status]}
        kind={on ? 'danger' : 'main'}
        busy={hosting.status === 'starting'}
        onPress={() => void (on ? stopServer() : startServer())}
      />
    </>
  )
}

const styles = StyleSheet.create({ panel: { gap: space.sm } })
