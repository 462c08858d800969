// The app's questions: a choice, a confirmation, a name and a menu.
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { nameProblem, tidyName } from '@/lib/names'
import { Button, type ButtonKind } from './Button'
import { feel } from './feel'
import { Field } from './Field'
import type { GlyphName } from './Glyph'
import { ListRow, RowGroup } from './Rows'
import { space } from './tokens'
import { Tray } from './Tray'
import { openTray } from './trays'
import { Txt } from './Txt'

interface Heading {
  overline?: string
  title: string
}

interface Question<Answer extends string> extends Heading {
  message: string
  /** A button for each answer, by its label. */
  answers: Record<Answer, ButtonKind>
}

/** Resolves to the label pressed, or null if the sheet was closed. */
export const ask = <Answer extends string>({ message, answers, ...heading }: Question<Answer>) =>
  openTray<Answer>((close) => (
    <Tray {...heading} onClose={() => close()}>
      <Txt tone="muted">{message}</Txt>
      <View style={{ gap: space.sm }}>
        {(Object.keys(answers) as Answer[]).map((answer) => (
          <Button
            key={answer}
            label={answer}
            kind={answers[answer]}
            onPress={() => close(answer)}
          />
        ))}
      </View>
    </Tray>
  ))

/** The one confirmation for whatever loses data. */
export async function confirmLoss(title: string, message: string, action = 'Delete') {
  feel('refuse')
  return (
    (await ask({ title, message, answers: { [action]: 'danger', Cancel: 'plain' } })) === action
  )
}

interface NameQuestion extends Heading {
  action: string
  limit: number
  initial?: string
  placeholder?: string
  /** A further reason to refuse the tidied name. */
  check?: (name: string) => string | null
  /** Resolves to whether it was stored. If not, the sheet stays, with the text in it. */
  submit: (name: string) => Promise<boolean>
}

/** A sheet that takes a name; `children` are further fields. */
export function NameTray(props: NameQuestion & { onClose: () => void; children?: ReactNode }) {
  const { action, limit, initial = '', placeholder, check, submit, children, ...tray } = props
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const [busy, setBusy] = useState(false)
  const problem = nameProblem(typed, limit) ?? check?.(tidyName(typed))

  const finish = async () => {
    setTried(true)
    if (problem || busy) return
    setBusy(true)
    if (await submit(tidyName(typed))) tray.onClose()
    else setBusy(false)
  }

  return (
    <Tray {...tray}>
      <Field
        label="Name"
        autoFocus
        selectTextOnFocus
        value={typed}
        placeholder={placeholder}
        problem={tried && !busy ? problem : null}
        onChangeText={setTyped}
        onSubmitEditing={() => void finish()}
      />
      {children}
      <Button kind="main" label={action} busy={busy} onPress={() => void finish()} />
    </Tray>
  )
}

export const askName = (question: NameQuestion) =>
  void openTray((close) => <NameTray {...question} onClose={close} />)

export interface MenuEntry {
  label: string
  glyph?: GlyphName
  lead?: ReactNode
  detail?: string
  danger?: boolean
  run: () => unknown
}

/** A sheet of actions. A false entry is left out, for ones that apply only sometimes. */
export const showMenu = (heading: Heading, entries: (MenuEntry | false)[]) =>
  void openTray((close) => (
    <Tray {...heading} onClose={close}>
      <RowGroup>
        {entries
          .filter((entry) => entry !== false)
          .map(({ run, ...row }, index) => (
            <ListRow
              key={index}
              {...row}
              onPress={() => {
                close()
                // In the same press, because a browser opens pickers only from one.
                run()
              }}
            />
          ))}
      </RowGroup>
    </Tray>
  ))
