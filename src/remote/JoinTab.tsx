import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { causeText } from '@/lib/wording'
import { HOST_PORTS } from '@/platform/lanTypes'
import { Button } from '@/ui/Button'
import { Field, Problem } from '@/ui/Field'
import { Glyph } from '@/ui/Glyph'
import { notifyProblem } from '@/ui/notices'
import { ListRow, Part, RowGroup } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { readJoinFields, setbackText, type JoinFields } from './joinForm'
import { joinHost, useJoining } from './joining'
import { useSurroundings } from './surroundings'

/** Outside the component, so that a look at the Host tab loses nothing that was typed. */
const useForm = create<JoinFields & { problems: Partial<JoinFields> }>(() => ({
  address: '',
  port: String(HOST_PORTS[0]),
  code: '',
  problems: {},
}))

const fill = (values: Partial<JoinFields>) => useForm.setState({ ...values, problems: {} })

function connect() {
  const { fields, problems, target } = readJoinFields(useForm.getState())
  useForm.setState({ ...(!problems.address && fields), problems })
  if (target) joinHost(target, fields.code).catch((error) => notifyProblem(causeText(error)))
}

function NearbyHosts() {
  const hosts = useSurroundings((seen) => seen.hosts)
  const form = useForm()
  if (hosts.length === 0) {
    return (
      <Txt kind="meta" tone="muted">
        Looking for hosts. Press Start Server on the other device, or type its address below.
      </Txt>
    )
  }
  return (
    <RowGroup>
      {hosts.map(({ name, address, port }, index) => {
        const chosen = form.address === address && form.port === String(port)
        return (
          <ListRow
            key={index}
            label={`Choose ${name}`}
            text={name}
            detail={`${address}:${port}`}
            glyph="settings-input-antenna"
            trail={chosen && <Glyph name="check" tone="accentInk" />}
            onPress={() => fill({ address, port: String(port) })}
          />
        )
      })}
    </RowGroup>
  )
}

export function JoinTab() {
  const form = useForm()
  const phase = useJoining((view) => view.phase)
  const setback = useJoining((view) => view.setback)
  const field = (key: keyof JoinFields) => ({
    value: form[key],
    problem: form.problems[key],
    onChangeText: (text: string) => fill({ [key]: text }),
    onSubmitEditing: connect,
  })
  return (
    <>
      <Part title="On this network">
        <NearbyHosts />
      </Part>
      <View style={styles.row}>
        <View style={styles.address}>
          <Field label="IP address" inputMode="decimal" {...field('address')} />
        </View>
        <View style={styles.port}>
          <Field label="Port" inputMode="numeric" {...field('port')} />
        </View>
      </View>
      <Field label="Pairing code" inputMode="numeric" {...field('code')} />
      <Problem text={setback && setbackText(setback)} />
      <Button kind="main" label="Connect" busy={phase === 'joining'} onPress={connect} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  address: { flex: 2, minWidth: 0 },
  port: { flex: 1, minWidth: 104 },
})
