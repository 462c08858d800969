// Cards, and the grouped rows that settings and menus are made of.
import { Children, Fragment, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { MovingView } from '@/platform/moving'
import { feel } from './feel'
import { Glyph, type GlyphName } from './Glyph'
import { glide, PACE } from './motion'
import { themed } from './paint'
import { Press, type PressProps } from './Press'
import { corner, space } from './tokens'
import { Txt } from './Txt'

export function Panel({ style, ...rest }: ViewProps) {
  const styles = useStyles()
  return <View style={[styles.card, styles.padded, style]} {...rest} />
}

/** A part of a screen under a small heading. */
export function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={useStyles().part}>
      <Txt kind="overline" tone="muted" role="heading" aria-level={2}>
        {title}
      </Txt>
      {children}
    </View>
  )
}

/** Rows on one card, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.rule} />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

interface RowContent {
  label: string
  /** What is written, where that differs from the accessible name. */
  text?: string
  detail?: string
  glyph?: GlyphName
  lead?: ReactNode
  trail?: ReactNode
  danger?: boolean
}

type RowProps = RowContent & Partial<PressProps>

/** A row; with `onPress`, a button. */
export function ListRow(props: RowProps) {
  const { label, text, detail, glyph, lead, trail, danger, onPress, style, ...rest } = props
  const styles = useStyles()
  const content = (
    <>
      {lead}
      {glyph && <Glyph name={glyph} tone={danger ? 'danger' : 'muted'} />}
      <View style={styles.words}>
        <Txt tone={danger ? 'danger' : 'ink'}>{text ?? label}</Txt>
        {!!detail && (
          <Txt kind="meta" tone="muted">
            {detail}
          </Txt>
        )}
      </View>
      {trail}
    </>
  )
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Press
      flat
      label={label}
      accessibilityHint={detail ?? ''}
      onPress={onPress}
      style={[styles.row, style]}
      {...rest}
    >
      {content}
    </Press>
  )
}

const SLIDE = glide('transform', PACE.quick)

/** A row that is a switch. */
export function ToggleRow(props: RowContent & { on: boolean; onChange: (on: boolean) => void }) {
  const { on, onChange, ...row } = props
  const styles = useStyles()
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => {
        feel('choose')
        onChange(!on)
      }}
      trail={
        <View style={[styles.track, on && styles.trackOn]}>
          <MovingView style={[styles.knob, on && styles.knobOn, SLIDE]} />
        </View>
      }
    />
  )
}

const useStyles = themed((paint) => ({
  card: {
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  padded: { padding: space.lg, gap: space.md },
  part: { gap: space.sm },
  rule: { height: 1, marginLeft: space.lg, backgroundColor: paint.hairline },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: corner.card,
  },
  words: { flex: 1, minWidth: 0 },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: paint.fillStrong },
  trackOn: { backgroundColor: paint.accent },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: paint.muted },
  knobOn: { backgroundColor: '#fffaf2', transform: [{ translateX: 18 }] },
}))
