// The import sheet, which follows an import through its steps.
import { StyleSheet, View } from 'react-native'
import { countText, numberText, sizeText } from '@/lib/wording'
import { Button } from '@/ui/Button'
import { Meter } from '@/ui/Meter'
import { notify } from '@/ui/notices'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { Txt } from '@/ui/Txt'
import { ReportTray } from './ReportTray'
import { ReviewTray } from './ReviewTray'
import { showImport, useImport, type Working } from './stage'

export const filesText = ({ files: [done, all] }: Working) =>
  `${numberText(done)} of ${countText(all, 'file')}`

export function WorkMeter({ stage }: { stage: Working }) {
  const { current, files, bytes } = stage
  const [done, all] = bytes ?? files
  return (
    <View style={styles.meter}>
      {bytes && (
        <Txt kind="label" lines={1}>
          {current || 'Starting'}
        </Txt>
      )}
      <Meter label="Import progress" share={done / all} />
      <View style={styles.figures}>
        <Txt kind="mono" tone="muted">
          {filesText(stage)}
        </Txt>
        {bytes && (
          <Txt kind="mono" tone="muted">
            {sizeText(bytes[0])} of {sizeText(bytes[1])}
          </Txt>
        )}
      </View>
    </View>
  )
}

function putAway() {
  useImport.setState({ hidden: true })
  notify('The import carries on. The Library shows how far it is.', {
    label: 'Show',
    run: showImport,
  })
}

export function ImportTray() {
  const { overline, stage, hidden } = useImport()
  if (!stage || hidden) return null
  if (stage.step === 'review') return <ReviewTray overline={overline} stage={stage} />
  if (stage.step === 'ended') return <ReportTray overline={overline} stage={stage} />
  return (
    <Tray overline={overline} title={stage.title} onClose={stage.bytes ? putAway : stage.cancel}>
      <WorkMeter stage={stage} />
      <View style={styles.buttons}>
        <Button label="Cancel" style={styles.button} onPress={stage.cancel} />
        {stage.bytes && <Button label="Hide" style={styles.button} onPress={putAway} />}
      </View>
    </Tray>
  )
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
})
