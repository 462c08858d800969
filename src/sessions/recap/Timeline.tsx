// The night from start to end, with a lane for each type.
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { GameSession } from '@/db/tables'
import { legibleOn } from '@/lib/colors'
import { countText, numberText } from '@/lib/wording'
import { themed, usePaint } from '@/ui/paint'
import { Panel, Part } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { box } from '../card/pen'
import { STRETCHES, type Figures } from '../figures'
import { durationOf, timeText } from '../times'

const LANE_HEIGHT = 34

export function Timeline({ session, figures }: { session: GameSession; figures: Figures }) {
  const styles = useStyles()
  const paint = usePaint()
  const most = Math.max(...figures.types.flatMap(({ timeline }) => timeline))
  const timeAt = (share: number) =>
    timeText(session, session.startedAt + durationOf(session) * share)

  return (
    <Part title="Through the night">
      <Panel>
        {figures.types.map(({ id, name, color, count, timeline }) => {
          const peak = timeAt(timeline.indexOf(Math.max(...timeline)) / STRETCHES)
          const bars = timeline.map((plays, at) => {
            const height = plays && 3 + (plays / most) * (LANE_HEIGHT - 3)
            return box(at * 10 + 1, LANE_HEIGHT - height, 8, height)
          })
          return (
            <View
              key={id}
              accessible
              role="img"
              aria-label={`${name}, ${countText(count, 'play')}, busiest at ${peak}`}
              style={styles.lane}
            >
              <View style={styles.ends}>
                <Txt kind="label" lines={1} style={styles.name}>
                  {name}
                </Txt>
                <Txt kind="mono" tone="muted">
                  {numberText(count)}
                </Txt>
              </View>
              <Svg
                width="100%"
                height={LANE_HEIGHT}
                viewBox={`0 0 ${STRETCHES * 10} ${LANE_HEIGHT}`}
                preserveAspectRatio="none"
              >
                <Path d={bars.join('')} fill={legibleOn(paint.card, color, 3)} />
              </Svg>
            </View>
          )
        })}
        <View style={styles.ends}>
          {[0, 0.5, 1].map((share) => (
            <Txt key={share} kind="mono" tone="muted">
              {timeAt(share)}
            </Txt>
          ))}
        </View>
      </Panel>
    </Part>
  )
}

const useStyles = themed((paint) => ({
  lane: { gap: space.xs, borderBottomWidth: 1, borderColor: paint.fillStrong },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  name: { flexShrink: 1 },
}))
