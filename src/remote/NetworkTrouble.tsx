import { Linking, StyleSheet } from 'react-native'
import { Button } from '@/ui/Button'
import { Panel } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useSurroundings } from './surroundings'

/** Explains a refused permission or a missing network. It never stands in the way of trying. */
export function NetworkTrouble() {
  const denied = useSurroundings((seen) => seen.denied)
  const offline = useSurroundings(({ known, address, hosts }) => known && !address && !hosts[0])
  if (!denied && !offline) return null
  return (
    <Panel role="alert" style={styles.panel}>
      <Txt>{denied ? 'Local network access is off' : 'No local network found'}</Txt>
      <Txt kind="meta" tone="muted">
        {denied
          ? 'Remote needs it to reach the other devices at your table. Turn on Local Network for this app in Settings.'
          : 'Put both devices on the same Wi-Fi, or on one phone’s hotspot. No internet is needed. If this phone is the hotspot, carry on.'}
      </Txt>
      {denied && <Button label="Open Settings" onPress={() => void Linking.openSettings()} />}
    </Panel>
  )
}

const styles = StyleSheet.create({ panel: { gap: space.sm } })
