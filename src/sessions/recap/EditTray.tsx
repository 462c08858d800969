// Changes the system, title and end time of an ended session.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GameSession } from '@/db/tables'
import { confirmLoss } from '@/ui/ask'
import { Button } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Field, Problem } from '@/ui/Field'
import { Part } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { DetailsFields, useDetailsForm } from '../DetailsFields'
import { setEnd } from '../edits'
import { sessionNow } from '../recorder'
import { durationOf, endOf, momentText, splitDuration, typedEnd } from '../times'

interface Props {
  session: GameSession
  boardName: string
  onClose: () => void
}

export const editSession = (session: GameSession, boardName: string) =>
  void openTray((close) => <EditTray session={session} boardName={boardName} onClose={close} />)

function EditTray({ session, boardName, onClose }: Props) {
  const form = useDetailsForm(session)
  const length = splitDuration(durationOf(session))
  const [hours, setHours] = useState(String(length.h))
  const [minutes, setMinutes] = useState(String(length.m))
  const [busy, setBusy] = useState(false)
  const { endedAt, problem } = typedEnd(session, hours, minutes, sessionNow(session))

  const finish = async () => {
    if (!form.details || endedAt === undefined) return feel('refuse')
    setBusy(true)
    if (await setEnd(session, endedAt, form.details)) onClose()
    else setBusy(false)
  }

  const leave = async () => {
    const typed =
      form.title.value !== (session.title ?? '') ||
      form.name.value !== (session.systemOtherName ?? '') ||
      endedAt !== endOf(session)
    if (!typed || (await confirmLoss('Discard your changes?', 'They are not saved.', 'Discard'))) {
      onClose()
    }
  }

  return (
    <Tray overline={boardName} title="Edit session" onClose={() => void leave()}>
      <DetailsFields form={form} boardName={boardName} />
      <Part title="End time">
        <View style={styles.pair}>
          <View style={styles.half}>
            <Field label="Hours played" inputMode="numeric" value={hours} onChangeText={setHours} />
          </View>
          <View style={styles.half}>
            <Field label="Minutes" inputMode="numeric" value={minutes} onChangeText={setMinutes} />
          </View>
        </View>
        <Problem text={problem} />
        {endedAt !== undefined && (
          <Txt kind="meta" tone="muted">
            From {momentText(session, session.startedAt)} to {momentText(session, endedAt)}. Later
            plays are kept, but left out of the figures.
          </Txt>
        )}
      </Part>
      <Button kind="main" label="Save changes" busy={busy} onPress={() => void finish()} />
    </Tray>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
})
