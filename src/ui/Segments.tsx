import { View } from 'react-native'
import { feel } from './feel'
import { themed } from './paint'
import { Press } from './Press'
import { corner, space, THUMB } from './tokens'
import { Txt } from './Txt'

interface Props<Value extends string> {
  label: string
  /** The name of each option, by its value. */
  options: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
  /** Tabs switch what is shown below; radios choose a value. */
  role?: 'radio' | 'tab'
}

/** A segmented control, for a few fixed options. */
export function Segments<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, role = 'radio' } = props
  const styles = useStyles()
  const state = role === 'tab' ? 'aria-selected' : 'aria-checked'
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Press
          key={option}
          role={role}
          label={options[option]}
          {...{ [state]: option === value }}
          style={[styles.segment, option === value && styles.chosen]}
          onPress={() => {
            feel('choose')
            onChange(option)
          }}
        >
          <Txt kind="label" tone={option === value ? 'ink' : 'muted'} style={styles.text}>
            {options[option]}
          </Txt>
        </Press>
      ))}
    </View>
  )
}

const useStyles = themed((paint) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: 14, backgroundColor: paint.fill },
  segment: {
    flex: 1,
    minHeight: THUMB,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: paint.washStrong, borderColor: paint.accent },
  text: { textAlign: 'center' },
}))
