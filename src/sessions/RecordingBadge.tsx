import { View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import type { GameSession } from '@/db/tables'
import { countText } from '@/lib/wording'
import { themed } from '@/ui/paint'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useTick } from '@/ui/useTick'
import { sessionNow } from './recorder'
import { recordingOf } from './select'
import { stopwatchText } from './times'

/** The red dot, the time and the count of the session that is being recorded. */
export function RecordingBadge({ inline = false }: { inline?: boolean }) {
  const session = useCatalog(recordingOf)
  return session ? <Badge session={session} inline={inline} /> : null
}

function Badge({ session, inline }: { session: GameSession; inline: boolean }) {
  const styles = useStyles()
  // Twice a second, so that no second is skipped.
  const time = useTick(() => stopwatchText(sessionNow(session) - session.startedAt), 500)
  const plays = countText(session.playCount, 'play')
  return (
    <View
      accessible
      role="timer"
      aria-label={`Recording, ${time}, ${plays}`}
      style={[styles.badge, inline && styles.inline]}
    >
      <View style={styles.clock}>
        <View style={styles.dot} />
        <Txt kind="mono" maxFontSizeMultiplier={1.2}>
          {time}
        </Txt>
      </View>
      <Txt kind="caption" tone="muted" lines={1} maxFontSizeMultiplier={1.2}>
        {plays}
      </Txt>
    </View>
  )
}

const useStyles = themed((paint) => ({
  badge: { alignItems: 'center', paddingHorizontal: space.sm },
  inline: { flexDirection: 'row', justifyContent: 'center', gap: space.md, paddingTop: 6 },
  clock: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: paint.recording },
}))
