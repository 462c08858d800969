import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { AudioFile } from '@/db/tables'
import { legibleOn } from '@/lib/colors'
import { causeText } from '@/lib/wording'
import type { SourceFile } from '@/platform/fileTypes'
import { pickFiles } from '@/platform/pickers'
import { Button } from '@/ui/Button'
import { Problem } from '@/ui/Field'
import { Meter } from '@/ui/Meter'
import { usePaint } from '@/ui/paint'
import { Panel, Part } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useLatest } from '@/ui/useLatest'
import { stopAudition, storedSound } from './audition'
import { AuditionPanel } from './AuditionControls'
import { formatText } from './browsing/describe'
import { chooseFromLibrary } from './browsing/PickerTray'
import { ACCEPTED } from '@/formats/types'
import { withSources } from './importing/flow'
import { importOne } from './importing/single'
import { defaultName } from './naming'

interface Props {
  file: AudioFile | undefined
  /** Of the waveform. */
  color: string
  problem: string | null
  /** `stored` resolves when the copy ends, to null if the file was refused. */
  onChoose: (name: string, stored: Promise<AudioFile | null>) => void
}

/** The Player Editor's file: "Choose file", "From Library", its waveform and an audition. */
export function FileChooser({ file, color, problem, ...props }: Props) {
  const { card } = usePaint()
  const onChoose = useLatest(props.onChoose)
  const [copy, setCopy] = useState<{ name: string; share: number } | null>(null)
  const [refusal, setRefusal] = useState<string | null>(null)
  const latest = useRef<AbortController>(null)

  useEffect(() => stopAudition, [file?.id])
  useEffect(() => () => latest.current?.abort(), [])

  /** Calls off the choice before, which may still be copying. */
  function startChoice() {
    latest.current?.abort()
    latest.current = new AbortController()
    setRefusal(null)
    setCopy(null)
    return latest.current.signal
  }

  async function store([source]: SourceFile[]) {
    if (!source) return
    const signal = startChoice()
    const show = (bytes: number) =>
      signal.aborted || setCopy({ name: source.name, share: bytes / source.size })
    show(0)
    const stored = importOne(source, { signal, onProgress: ({ bytes }) => show(bytes) }).catch(
      (error: unknown) => {
        if (!signal.aborted) setRefusal(causeText(error))
        return null
      },
    )
    onChoose(defaultName(source.name), stored)
    await stored
    if (!signal.aborted) setCopy(null)
  }

  async function takeFromLibrary() {
    const [chosen] = await chooseFromLibrary({ overline: 'Player', many: false })
    if (!chosen) return
    startChoice()
    onChoose(chosen.displayName, Promise.resolve(chosen))
  }

  return (
    <Part title="Audio file">
      <Panel>
        {copy ? (
          <>
            <Txt kind="label" lines={1}>
              Copying {copy.name}
            </Txt>
            <Meter label="Copy progress" share={copy.share} />
          </>
        ) : file ? (
          <>
            <View style={styles.words}>
              <Txt kind="label" lines={2}>
                {file.displayName}
              </Txt>
              <Txt kind="meta" tone={file.missing ? 'danger' : 'muted'}>
                {file.missing ? 'This file is missing. Choose another.' : formatText(file)}
              </Txt>
            </View>
            {!file.missing && (
              <AuditionPanel
                sound={storedSound(file)}
                waveform={file.waveform}
                color={legibleOn(card, color, 3)}
              />
            )}
          </>
        ) : (
          <Txt kind="meta" tone="muted">
            {ACCEPTED}, up to 500 MB. It is copied into the app and never uploaded.
          </Txt>
        )}
        <View style={styles.buttons}>
          <Button
            label="Choose file"
            glyph="folder-open"
            style={styles.button}
            onPress={() => void withSources(pickFiles(false), store)}
          />
          <Button
            label="From Library"
            glyph="library-music"
            style={styles.button}
            onPress={() => void takeFromLibrary()}
          />
        </View>
      </Panel>
      <Problem text={refusal ?? problem} />
    </Part>
  )
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
})
