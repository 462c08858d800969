// What a campaign adds up to: time at the table, sessions, plays and its favourite sounds.
import { StyleSheet, View } from 'react-native'
import type { GameSession } from '@/db/tables'
import { causeText, numberText } from '@/lib/wording'
import { Problem } from '@/ui/Field'
import { ListRow, Panel, Part, RowGroup } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { sum } from '../figures'
import { SoundRow } from '../SoundRow'
import { readCampaignSounds } from '../tallies'
import { durationOf, durationParts, durationText } from '../times'
import { useLoaded } from '../useLoaded'

const FAVOURITES = 3

export function Totals({ boardId, recaps }: { boardId?: string; recaps: readonly GameSession[] }) {
  const totalMs = sum(recaps.map(durationOf))
  const plays = sum(recaps.map(({ playCount }) => playCount))
  const sounds = useLoaded(`${boardId} ${recaps.length} ${plays}`, () =>
    readCampaignSounds(boardId),
  )
  const figures = {
    [recaps.length === 1 ? 'Session' : 'Sessions']: numberText(recaps.length),
    [plays === 1 ? 'Play' : 'Plays']: numberText(plays),
    Average: durationText(totalMs / recaps.length),
  }

  return (
    <View style={styles.totals}>
      <Panel>
        <View accessible>
          <Txt kind="overline" tone="muted">
            Time at the table
          </Txt>
          <View style={styles.time}>
            {durationParts(totalMs).map(({ value, unit }) => (
              <Txt key={unit} kind="figure" style={styles.large}>
                {numberText(value)}
                <Txt tone="muted"> {unit}</Txt>
              </Txt>
            ))}
          </View>
        </View>
        <View style={styles.figures}>
          {Object.entries(figures).map(([label, value]) => (
            <View key={label} accessible style={styles.figure}>
              <Txt kind="figure" style={styles.small}>
                {value}
              </Txt>
              <Txt kind="meta" tone="muted">
                {label}
              </Txt>
            </View>
          ))}
        </View>
      </Panel>
      {plays > 0 && (
        <Part title="Most played">
          <RowGroup>
            {sounds.value
              ?.slice(0, FAVOURITES)
              .map((sound) => <SoundRow key={sound.id} sound={sound} />) ?? (
              <ListRow label="Counting plays…" style={styles.waiting} />
            )}
          </RowGroup>
          {!!sounds.error && (
            <Problem text={`The plays could not be read: ${causeText(sounds.error)}`} />
          )}
        </Part>
      )}
      <Txt kind="overline" tone="muted" role="heading" aria-level={2}>
        Newest first
      </Txt>
    </View>
  )
}

const styles = StyleSheet.create({
  totals: { gap: space.xl, paddingBottom: space.sm },
  time: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  large: { fontSize: 40, lineHeight: 52 },
  small: { fontSize: 20, lineHeight: 26 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.md },
  figure: { flexGrow: 1 },
  // As tall as the rows that take its place, so that the list does not jump.
  waiting: { minHeight: FAVOURITES * 45 - 1 },
})
