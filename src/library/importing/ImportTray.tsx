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

export function WorkMeter({ stage: { current, files, bytes } }: { stage: Working }) {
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
          {numberText(files[0])} of {countText(files[1], 'file')}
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
