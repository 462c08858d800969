import { router } from 'expo-router'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import type { GameSession } from '@/db/tables'
import { countText } from '@/lib/wording'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { contentOf } from '../card/content'
import { heightFor, LazyCard } from '../card/LazyCard'
import { LOOKS } from '../card/looks'
import { systemText } from '../systems'
import { readFigures, stampOf } from '../tallies'
import { dateText, durationOf, durationText, spokenDuration } from '../times'
import { useLoaded } from '../useLoaded'

const MINIATURE_WIDTH = 72

export function HistoryRow({ session }: { session: GameSession }) {
  const styles = useStyles()
  const boardName = useCatalog(({ boards }) => boards.get(session.boardId)?.name ?? '')
  // The list reuses a row for another session, whose figures these are not until `ready`.
  const { value: figures, ready } = useLoaded(stampOf(session), () => readFigures(session))
  const content = useMemo(
    () => ready && figures && contentOf(session, boardName, figures),
    [session, boardName, figures, ready],
  )
  const title = session.title ?? boardName
  const date = dateText(session, session.startedAt)
  const plays = countText(session.playCount, 'play')

  return (
    <Press
      flat
      label={`Open recap ${title}, ${date}`}
      accessibilityHint={`${systemText(session)}, ${spokenDuration(durationOf(session))}, ${plays}`}
      style={styles.row}
      onPress={() => router.push(`/recap/${session.id}`)}
    >
      <View
        aria-hidden
        style={[
          styles.miniature,
          { backgroundColor: LOOKS[session.system][session.finish].ground },
        ]}
      >
        {content && <LazyCard miniature content={content} width={MINIATURE_WIDTH} />}
      </View>
      <View style={styles.words}>
        <Txt kind="caption" tone="gold" lines={1}>
          {systemText(session)}
        </Txt>
        <Txt lines={1}>{title}</Txt>
        <Txt kind="meta" tone="muted" lines={1}>
          {date}
        </Txt>
        <Txt kind="mono" tone="muted" lines={1}>
          {durationText(durationOf(session))} · {plays}
        </Txt>
      </View>
      <Glyph name="chevron-right" tone="muted" />
    </Press>
  )
}

const useStyles = themed((paint) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  miniature: {
    width: MINIATURE_WIDTH,
    height: heightFor(MINIATURE_WIDTH),
    borderRadius: space.sm,
    overflow: 'hidden',
  },
  words: { flex: 1, minWidth: 0, gap: 2 },
}))
