// The system and title of a session, as Session Start and the recap's editor both ask for them.
import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { nameProblem, tidyName } from '@/lib/names'
import { feel } from '@/ui/feel'
import { Field } from '@/ui/Field'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useShortWindow } from '@/ui/width'
import { useFaces } from './card/fonts'
import { LOOKS } from './card/looks'
import { SESSION_LIMITS, SYSTEM_NAMES, type GameSystem, type SessionDetails } from './systems'

const SYSTEMS = Object.keys(SYSTEM_NAMES) as GameSystem[]
const DISPLAY_FACES = SYSTEMS.map((system) => LOOKS[system].faces.display)

const optional = (typed: string, limit: number) => {
  const value = tidyName(typed) || null
  return { value, problem: value && nameProblem(value, limit) }
}

export function useDetailsForm(initial: SessionDetails) {
  const [system, setSystem] = useState(initial.system)
  const [typedName, setName] = useState(initial.systemOtherName ?? '')
  const [typedTitle, setTitle] = useState(initial.title ?? '')
  const name = optional(system === 'other' ? typedName : '', SESSION_LIMITS.systemName)
  const title = optional(typedTitle, SESSION_LIMITS.title)
  return {
    system,
    setSystem,
    name: { value: typedName, onChangeText: setName, problem: name.problem },
    title: { value: typedTitle, onChangeText: setTitle, problem: title.problem },
    /** Null while a field shows a problem. */
    details:
      name.problem || title.problem
        ? null
        : { system, systemOtherName: name.value, title: title.value },
  }
}

interface Props {
  form: ReturnType<typeof useDetailsForm>
  /** Stands in for a title that is left empty. */
  boardName?: string
  /** Follows the title, or sits beside it on a phone on its side. */
  action?: ReactNode
}

export function DetailsFields({ form, boardName, action }: Props) {
  const styles = useStyles()
  const lettered = useFaces(DISPLAY_FACES).ready
  const low = useWindowDimensions().height < 640
  const short = useShortWindow()
  return (
    <>
      <View role="radiogroup" aria-label="Game system" style={styles.grid}>
        {SYSTEMS.map((system) => {
          const { faces, dark } = LOOKS[system]
          const chosen = system === form.system
          return (
            <Press
              key={system}
              role="radio"
              aria-checked={chosen}
              label={SYSTEM_NAMES[system]}
              style={[
                styles.system,
                low && styles.low,
                short && styles.narrow,
                { backgroundColor: dark.ground },
                chosen && { borderColor: dark.accent },
              ]}
              onPress={() => {
                feel('choose')
                form.setSystem(system)
              }}
            >
              <Txt
                maxFontSizeMultiplier={1.15}
                style={[
                  styles.name,
                  { color: chosen ? dark.ink : dark.muted },
                  lettered && { fontFamily: faces.display },
                ]}
              >
                {SYSTEM_NAMES[system]}
              </Txt>
              {chosen && (
                <View style={[styles.tick, { backgroundColor: dark.ground }]}>
                  <Glyph name="check-circle" size={18} color={dark.accent} />
                </View>
              )}
            </Press>
          )
        })}
      </View>
      {form.system === 'other' && (
        <Field label="System name" placeholder="Homebrew" {...form.name} />
      )}
      <View style={[styles.last, short && styles.inRow]}>
        <View style={short && styles.grow}>
          <Field label="Session title" placeholder={`${boardName} (optional)`} {...form.title} />
        </View>
        {action}
      </View>
    </>
  )
}

const useStyles = themed((paint) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  system: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 66,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: corner.row,
    borderWidth: 2,
    borderColor: paint.hairline,
  },
  low: { minHeight: 48, paddingVertical: 2 },
  narrow: { flexBasis: '22%' },
  last: { gap: space.lg },
  inRow: { flexDirection: 'row', alignItems: 'flex-end' },
  grow: { flex: 1 },
  name: { textAlign: 'center' },
  tick: { position: 'absolute', top: -6, right: -6, borderRadius: corner.pill },
}))
