// What is playing on any board, and Stop all.
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useCatalog } from '@/db/catalog'
import { legibleOn, tint } from '@/lib/colors'
import { Button, GlyphButton } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Glyph } from '@/ui/Glyph'
import { themed, usePaint } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useTextScale } from '@/ui/width'
import { useLive } from './live'
import { openMixer } from './Mixer'
import { send } from './send'
import { colorOf, playingTileIds, trackName } from './sounds'
import { setHeld } from './voices'

const ONE_LINE = { lines: 1, maxFontSizeMultiplier: 1.2 }

function Summary() {
  const styles = useStyles()
  const paint = usePaint()
  const tileIds = useLive(useShallow(playingTileIds))
  const { playlist, held } = useLive(
    useShallow((live) => ({ playlist: live.playlist, held: live.held })),
  )
  // A playing playlist leads; a paused one gives way to tiles that sound.
  const leader = playlist?.state === 'playing' || tileIds.length === 0 ? playlist : null
  const others = tileIds.length - (leader ? 0 : 1)

  const { title, source, color } = useCatalog(
    useShallow((catalog) => {
      const sound = leader
        ? catalog.playlists.get(leader.playlistId)
        : catalog.players.get(tileIds[0] ?? '')
      return {
        title: leader ? trackName(catalog, leader.trackId) : sound?.name,
        source: leader ? sound?.name : catalog.boards.get(sound?.boardId ?? '')?.name,
        color: sound ? legibleOn(paint.well, colorOf(catalog, sound)) : paint.muted,
      }
    }),
  )
  const detail =
    held || leader?.state === 'paused' ? 'Paused' : others > 0 ? `${others} more playing` : source

  return (
    <Press
      label="Mixer"
      accessibilityHint={title ? `${title}, ${detail}` : 'Nothing playing'}
      flat
      style={styles.summary}
      onPress={openMixer}
    >
      <View style={[styles.cover, { backgroundColor: tint(color, 0.16) }]}>
        <Glyph
          name={leader ? 'music-note' : title ? 'graphic-eq' : 'tune'}
          size={20}
          color={color}
        />
      </View>
      <View style={styles.words}>
        <Txt kind="label" tone={title ? 'ink' : 'muted'} {...ONE_LINE}>
          {title ?? 'Nothing playing'}
        </Txt>
        <Txt kind="caption" tone="muted" {...ONE_LINE}>
          {detail ?? 'Open the mixer'}
        </Txt>
      </View>
    </Press>
  )
}

function Transport() {
  const state = useLive(({ playlist }) => playlist?.state)
  const roomy = useWindowDimensions().width >= 280 + 80 * useTextScale()
  if (!state) return null
  const playing = state === 'playing'
  return (
    <>
      <GlyphButton
        label={playing ? 'Pause the playlist' : 'Resume the playlist'}
        glyph={playing ? 'pause' : 'play-arrow'}
        size={26}
        onPress={() => send({ t: 'playlist', action: playing ? 'pause' : 'play' })}
      />
      {roomy && (
        <GlyphButton
          label="Skip track"
          glyph="skip-next"
          size={26}
          onPress={() => send({ t: 'playlist', action: 'next' })}
        />
      )}
    </>
  )
}

export function StopAll({ onPress }: { onPress: () => void }) {
  return (
    <Button
      kind="danger"
      label="Stop all"
      glyph="stop"
      style={useStyles().button}
      onPress={() => {
        onPress()
        feel('lift')
      }}
    />
  )
}

/** `transport` is off where the screen has the playlist's own controls. `children` sit above. */
export function Dock({ transport, children }: { transport: boolean; children?: ReactNode }) {
  const styles = useStyles()
  const held = useLive((live) => live.held)
  return (
    <View>
      {children}
      <View style={styles.dock}>
        <Summary />
        {held ? (
          <Button kind="main" label="Resume" style={styles.button} onPress={() => setHeld(false)} />
        ) : (
          transport && <Transport />
        )}
        <StopAll onPress={() => send({ t: 'stop' })} />
      </View>
    </View>
  )
}

const useStyles = themed(() => ({
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  summary: {
    flex: 1,
    minHeight: THUMB,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: corner.row,
  },
  cover: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
  },
  words: { flex: 1, minWidth: 0 },
  button: {
    minHeight: THUMB,
    marginLeft: space.xs,
    paddingHorizontal: space.md,
    gap: space.xs,
    borderRadius: corner.row,
  },
}))
