import { useEffect } from 'react'
import { View, type TextInputProps } from 'react-native'
import { tint } from '@/lib/colors'
import { recoverFocus } from '@/platform/focus'
import { enlarged } from '@/platform/textSize'
import { TrayAwareInput } from '@/platform/tray'
import { GlyphButton } from './Button'
import { Glyph } from './Glyph'
import { themed, usePaint } from './paint'
import { corner, FACES, LARGEST_TEXT_SCALE, space, THUMB } from './tokens'
import { Txt } from './Txt'

interface InputProps extends TextInputProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

function Input({ label, style, ...rest }: InputProps) {
  const paint = usePaint()
  return (
    <TrayAwareInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={paint.muted}
      selectionColor={paint.accent}
      keyboardAppearance={paint.isLight ? 'light' : 'dark'}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={enlarged([useStyles().input, style], LARGEST_TEXT_SCALE)}
      {...rest}
    />
  )
}

/** A labelled text field with its problem, if any, beneath it. */
export function Field({ problem, style, ...rest }: InputProps & { problem?: string | null }) {
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <Txt kind="meta" tone="muted" aria-hidden>
        {rest.label}
      </Txt>
      <Input returnKeyType="done" style={[!!problem && styles.wrong, style]} {...rest} />
      <Problem text={problem} />
    </View>
  )
}

export const Problem = ({ text }: { text?: string | null }) =>
  text ? (
    <Txt kind="meta" tone="danger" role="alert">
      {text}
    </Txt>
  ) : null

export function SearchBox(props: InputProps) {
  const styles = useStyles()
  useEffect(() => recoverFocus, [])
  return (
    <View style={styles.search}>
      <Input
        placeholder="Search"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...props}
        style={[styles.searchInput, props.value !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Glyph name="search" size={20} tone="muted" />
      </View>
      {props.value !== '' && (
        <GlyphButton
          label="Clear search"
          glyph="close"
          size={18}
          tone="muted"
          style={styles.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = themed((paint) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: corner.row,
    borderWidth: 1,
    // In true black the edge is all that shows of an empty field.
    borderColor: tint(paint.muted, 0.5),
    backgroundColor: paint.well,
    color: paint.ink,
    fontFamily: FACES.medium,
    fontSize: 16,
  },
  wrong: { borderColor: paint.danger },
  search: { justifyContent: 'center' },
  searchInput: { minHeight: THUMB, paddingLeft: 42, borderRadius: THUMB / 2 },
  clearable: { paddingRight: THUMB },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}))
