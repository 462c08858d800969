// What another device needs in order to join, and who has.
import { format } from 'date-fns/format'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/ui/Button'
import { Problem } from '@/ui/Field'
import { ListRow, Panel, Part, RowGroup } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import type { HostView } from './host/host'
import { renewCode } from './hosting'
import { MOST_CLIENTS } from './rules'
import { useSurroundings } from './surroundings'

export function HostDetails({ port, pairCode, locked, clients }: HostView) {
  const address = useSurroundings((seen) => seen.address)
  return (
    <>
      <Panel style={styles.panel}>
        <Txt kind="label" tone="good">
          Server is running
        </Txt>
        <Txt kind="figure">Code {pairCode}</Txt>
        <View style={styles.where}>
          <Txt kind="mono" selectable>
            IP {address ?? 'not known'}
          </Txt>
          <Txt kind="mono">Port {port}</Txt>
        </View>
        <Txt kind="meta" tone="muted">
          On the other device, open Remote, then Join.
        </Txt>
        {locked && (
          <>
            <Problem text="Too many wrong codes were tried, so nobody else can join with this one." />
            <Button label="New code" glyph="refresh" onPress={renewCode} />
          </>
        )}
      </Panel>
      <Part title={`Connected · ${clients.length} of ${MOST_CLIENTS}`}>
        {clients.length === 0 ? (
          <Txt kind="meta" tone="muted">
            No devices yet.
          </Txt>
        ) : (
          <RowGroup>
            {clients.map((client) => (
              <ListRow
                key={client.id}
                glyph="smartphone"
                label={client.deviceName}
                detail={`${client.address} · since ${format(client.connectedAt, 'p')}`}
              />
            ))}
          </RowGroup>
        )}
      </Part>
    </>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  where: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
})
