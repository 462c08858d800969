// The seek bar and the row of buttons around Play.
import { useState } from 'react'
import { View } from 'react-native'
import { adjust } from '@/db/catalog'
import type { Playlist } from '@/db/tables'
import { tint } from '@/lib/colors'
import { clockText } from '@/lib/wording'
import type { PlaylistAction } from '@/playback/commands'
import { useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { GlyphButton } from '@/ui/Button'
import { Fader } from '@/ui/Fader'
import { feel } from '@/ui/feel'
import { Glyph, type GlyphName } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Press, type PressProps } from '@/ui/Press'
import { corner, space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useTick } from '@/ui/useTick'
import { playlistPositionMs, playlistState, preloadPlaylist, seekPlaylist } from './deck'
import { usePreload } from './usePreload'

const usePlaying = (id: string) => useLive((live) => playlistState(live, id) === 'playing')

export function SeekBar({ playlist, durationMs }: { playlist: Playlist; durationMs: number }) {
  const styles = useStyles()
  const positionMs = useTick(() => playlistPositionMs(playlist.id), 250, usePlaying(playlist.id))
  const [draggedMs, setDraggedMs] = useState<number | null>(null)
  const shownMs = Math.floor((draggedMs ?? positionMs) / 1000) * 1000
  return (
    <View style={styles.seek}>
      <Txt aria-hidden kind="mono" tone={draggedMs === null ? 'muted' : 'ink'} style={styles.time}>
        {clockText(shownMs)}
      </Txt>
      <Fader
        thick
        label="Position"
        value={positionMs}
        max={durationMs}
        keyStep={Math.min(10_000, durationMs / 10)}
        describe={() => `${clockText(shownMs)} of ${clockText(durationMs)}`}
        style={styles.bar}
        onChange={setDraggedMs}
        onRelease={(ms) => {
          seekPlaylist(ms, playlist.id)
          setDraggedMs(null)
        }}
      />
      <Txt aria-hidden kind="mono" tone="muted" style={[styles.time, styles.timeLeft]}>
        −{clockText(durationMs - shownMs)}
      </Txt>
    </View>
  )
}

/** Shuffle or Repeat, with its setting written beneath it. */
function Mode(props: PressProps & { glyph: GlyphName; setting: string; on: boolean }) {
  const { glyph, setting, on, onPress, ...rest } = props
  const tone = on ? 'accentInk' : 'muted'
  return (
    <Press
      {...rest}
      aria-pressed={on}
      accessibilityHint={setting}
      style={useStyles().mode}
      onPress={() => {
        feel('choose')
        onPress()
      }}
    >
      <Glyph name={glyph} tone={tone} />
      <Txt kind="caption" tone={tone} lines={1} maxFontSizeMultiplier={1.2}>
        {setting}
      </Txt>
    </Press>
  )
}

const REPEATS = {
  off: { glyph: 'repeat', setting: 'Off', then: 'all' },
  all: { glyph: 'repeat', setting: 'All', then: 'one' },
  one: { glyph: 'repeat-one', setting: 'One', then: 'off' },
} as const

export function Transport({ playlist, playSize }: { playlist: Playlist; playSize: number }) {
  const { id, shuffle } = playlist
  const styles = useStyles()
  const playing = usePlaying(id)
  usePreload(playlist)
  const { then, ...repeat } = REPEATS[playlist.repeat]
  const command = (action: PlaylistAction) => () => {
    send({ t: 'playlist', action, playlistId: id })
    feel('trigger')
  }
  return (
    <View style={styles.transport}>
      <Mode
        label="Shuffle"
        glyph="shuffle"
        setting={shuffle ? 'On' : 'Off'}
        on={shuffle}
        onPress={() => adjust('playlists', id, { shuffle: !shuffle })}
      />
      <GlyphButton
        filled
        label="Previous"
        glyph="skip-previous"
        size={28}
        style={styles.skip}
        onPress={command('previous')}
      />
      <GlyphButton
        label={playing ? 'Pause' : 'Play'}
        glyph={playing ? 'pause' : 'play-arrow'}
        size={playSize * 0.55}
        tone="onAccent"
        style={[styles.play, { width: playSize, height: playSize }]}
        onPressIn={() => preloadPlaylist(id, true)}
        onPress={command(playing ? 'pause' : 'play')}
      />
      <GlyphButton
        filled
        label="Next"
        glyph="skip-next"
        size={28}
        style={styles.skip}
        onPress={command('next')}
      />
      <Mode
        label="Repeat"
        {...repeat}
        on={playlist.repeat !== 'off'}
        onPress={() => adjust('playlists', id, { repeat: then })}
      />
    </View>
  )
}

const useStyles = themed((paint) => ({
  seek: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
  time: { minWidth: 36 },
  timeLeft: { minWidth: 44, textAlign: 'right' },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mode: {
    width: THUMB,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.row,
  },
  skip: { width: 52, height: 52 },
  play: { backgroundColor: paint.accent, boxShadow: `0 8px 28px ${tint(paint.accent, 0.4)}` },
}))
