// The end of an import: what was added, what was there already, and what was not, and why.
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/ui/Button'
import { Glyph, type GlyphName } from '@/ui/Glyph'
import { ListRow } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { Txt, type Tone } from '@/ui/Txt'
import { isTrouble, type ReportPart } from './report'
import type { Ended } from './stage'

/** About what a line takes, and the rest of the sheet. */
const HEIGHTS = { line: 60, frame: 280 }

const LOOKS: Record<ReportPart['kind'], { name: GlyphName; tone: Tone }> = {
  added: { name: 'check-circle', tone: 'good' },
  relinked: { name: 'link', tone: 'good' },
  present: { name: 'done-all', tone: 'muted' },
  refused: { name: 'block', tone: 'danger' },
  noSpace: { name: 'disc-full', tone: 'danger' },
  cancelled: { name: 'hourglass-empty', tone: 'gold' },
}

type Line = ReportPart | ReportPart['files'][number]

export function ReportTray({ overline, stage }: { overline: string; stage: Ended }) {
  const { title, advice, parts } = stage.report
  const [opened, setOpened] = useState(parts.filter(isTrouble))
  const lines = parts.flatMap((part): Line[] => [
    part,
    ...(opened.includes(part) ? part.files : []),
  ])
  // A tall sheet windows its list, and keeps Done in view.
  const tall = lines.length * HEIGHTS.line + HEIGHTS.frame > useWindowDimensions().height

  const draw = (line: Line, key?: number) => {
    if ('path' in line) return <FileNote key={key} {...line} />
    const open = opened.includes(line)
    return (
      <ListRow
        key={key}
        label={line.heading}
        aria-expanded={open}
        lead={<Glyph {...LOOKS[line.kind]} />}
        trail={<Glyph name={open ? 'expand-less' : 'expand-more'} tone="muted" />}
        onPress={() => setOpened(open ? opened.filter((part) => part !== line) : [...opened, line])}
      />
    )
  }

  return (
    <Tray key={`${tall}`} overline={overline} title={title} tall={tall} onClose={stage.dismiss}>
      {advice && (
        <Txt kind="meta" role="alert" style={tall && styles.advice}>
          {advice}
        </Txt>
      )}
      {tall ? (
        <FlashList
          data={lines}
          getItemType={(line) => ('path' in line ? 'file' : 'part')}
          renderItem={({ item }) => draw(item)}
        />
      ) : (
        <View style={styles.bleed}>{lines.map(draw)}</View>
      )}
      <Button kind="main" label="Done" style={tall && styles.done} onPress={stage.dismiss} />
    </Tray>
  )
}

export const FileNote = ({ path, note }: ReportPart['files'][number]) => (
  <View style={styles.note}>
    <Txt kind="meta" lines={2}>
      {path}
    </Txt>
    {!!note && (
      <Txt kind="meta" tone="muted">
        {note}
      </Txt>
    )}
  </View>
)

const styles = StyleSheet.create({
  advice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  bleed: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  note: { paddingLeft: 50, paddingRight: space.lg, paddingBottom: space.sm },
  done: { margin: space.lg },
})
