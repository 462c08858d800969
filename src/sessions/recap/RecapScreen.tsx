import { useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { adjust, useCatalog } from '@/db/catalog'
import type { GameSession } from '@/db/tables'
import { within } from '@/lib/numbers'
import { causeText } from '@/lib/wording'
import { confirmLoss } from '@/ui/ask'
import { Blank, Busy } from '@/ui/Blank'
import { Button, GlyphButton } from '@/ui/Button'
import { Gone } from '@/ui/Gone'
import { notify } from '@/ui/notices'
import { leaveFor, Page } from '@/ui/Page'
import { Segments } from '@/ui/Segments'
import { corner, space } from '@/ui/tokens'
import { useShortWindow, useWidthClass } from '@/ui/width'
import { contentOf, linesOf } from '../card/content'
import { LazyCard } from '../card/LazyCard'
import { LOOKS } from '../card/looks'
import { removeSession } from '../edits'
import { FINISH_NAMES } from '../systems'
import { readFigures, stampOf } from '../tallies'
import { useLoaded } from '../useLoaded'
import { editSession } from './EditTray'
import { SoundList } from './SoundList'
import { Timeline } from './Timeline'
import { copyAsText, useCardExport, type ExportWay } from './useCardExport'

export function RecapScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>()
  const session = useCatalog(({ sessions }) => sessions.get(sessionId))
  return session?.state === 'ended' ? (
    <Recap key={sessionId} session={session} />
  ) : (
    <Gone thing="recap" />
  )
}

async function deleteSession(session: GameSession) {
  const message = 'Its card and its plays go for good. Pictures that you have saved stay.'
  if (!(await confirmLoss('Delete this session?', message))) return
  leaveFor('/recaps')
  if (await removeSession(session)) notify('Session deleted.')
}

/** The header, the finish switch and the buttons, which the card leaves room for. */
const AROUND_CARD = 230
/** On a phone on its side, the switch is beside the card. */
const AROUND_LOW_CARD = 130

function Recap({ session }: { session: GameSession }) {
  const boardName = useCatalog(({ boards }) => boards.get(session.boardId)?.name ?? '')
  const { value: figures, error, retry } = useLoaded(stampOf(session), () => readFigures(session))
  const content = useMemo(
    () => figures && contentOf(session, boardName, figures),
    [session, boardName, figures],
  )
  const { exportCard, working, stage } = useCardExport()

  const short = useShortWindow()
  const wide = useWidthClass() === 'wide' || short
  const window = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const [measured, setMeasured] = useState<number>()
  const room = (measured ?? window.width - insets.left - insets.right) - space.lg * 2
  const tallest = short
    ? (window.height - AROUND_LOW_CARD) * 0.8
    : within((window.height - AROUND_CARD) * 0.8, 288, 560)
  const cardWidth = Math.floor(Math.min(wide ? room / 2 : room, tallest))
  const cramped = window.width < 370

  const finishSwitch = (
    <Segments
      label="Finish"
      options={FINISH_NAMES}
      value={session.finish}
      onChange={(finish) => adjust('sessions', session.id, { finish })}
    />
  )

  const exportButton = (
    way: ExportWay,
    label: string,
    glyph: 'download' | 'content-copy' | 'ios-share',
  ) =>
    content && (
      <Button
        label={label}
        glyph={cramped ? undefined : glyph}
        kind={way === 'share' ? 'main' : 'plain'}
        busy={working === way}
        style={styles.action}
        onPress={() => exportCard(way, content)}
      />
    )

  return (
    <View style={styles.screen}>
      <Page
        fullWidth={wide}
        overline={boardName}
        title="Session recap"
        parent="/recaps"
        hue={LOOKS[session.system].dark.accent}
        actions={
          <GlyphButton
            label="Edit session"
            glyph="edit"
            onPress={() => editSession(session, boardName)}
          />
        }
        footer={
          content && (
            <View style={styles.actions}>
              {exportButton('save', 'Save PNG', 'download')}
              {exportButton('copy', 'Copy', 'content-copy')}
              {exportButton('share', 'Share', 'ios-share')}
            </View>
          )
        }
      >
        {figures && content ? (
          <ScrollView
            onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || undefined)}
            contentContainerStyle={[styles.scroll, wide && styles.sideBySide]}
          >
            <View style={[styles.preview, { width: cardWidth }]}>
              <View
                accessible
                role="img"
                aria-label={linesOf(content).join('. ')}
                style={styles.card}
              >
                <LazyCard content={content} width={cardWidth} />
              </View>
              {!short && finishSwitch}
            </View>
            <View style={[styles.details, wide && styles.beside]}>
              {short && finishSwitch}
              {figures.plays > 0 && <Timeline session={session} figures={figures} />}
              {figures.plays > 0 && <SoundList session={session} sounds={figures.sounds} />}
              <View style={styles.rest}>
                <Button
                  label="Copy as text"
                  glyph="notes"
                  onPress={() => void copyAsText(content)}
                />
                <Button
                  kind="danger"
                  label="Delete session"
                  glyph="delete-outline"
                  onPress={() => void deleteSession(session)}
                />
              </View>
            </View>
          </ScrollView>
        ) : error ? (
          <Blank
            glyph="error-outline"
            title="The plays could not be read"
            message={causeText(error)}
          >
            <Button label="Try again" onPress={retry} />
          </Blank>
        ) : (
          <Busy label="Counting plays" />
        )}
      </Page>
      {stage}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scroll: { alignItems: 'center', gap: space.xl, padding: space.lg, paddingTop: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  preview: { gap: space.md },
  card: { borderRadius: corner.small, overflow: 'hidden', boxShadow: '0 8px 28px #00000059' },
  details: { width: '100%', gap: space.xl },
  beside: { flex: 1, maxWidth: 520 },
  rest: { gap: space.sm },
  actions: {
    flex: 1,
    maxWidth: 560,
    marginHorizontal: 'auto',
    flexDirection: 'row',
    gap: space.sm,
  },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
})
