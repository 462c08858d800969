// The playlist strip drawn from plain props, so that a board and a remote can both show it.
import { LinearGradient } from 'expo-linear-gradient'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { blend, tint } from '@/lib/colors'
import { countText } from '@/lib/wording'
import type { Send } from '@/playback/commands'
import { hueFor } from '@/ui/Artwork'
import { GlyphButton } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Glyph } from '@/ui/Glyph'
import { themed, usePaint } from '@/ui/paint'
import { PillStrip } from '@/ui/Pill'
import { Press } from '@/ui/Press'
import { corner, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import type { PlaylistSummary } from './summary'

interface Actions {
  send: Send
  /** Without it, a card has no button that opens its playlist. */
  onOpen?: (playlistId: string) => void
  onTouch?: (playlistId: string) => void
}

const Card = memo(function Card(props: PlaylistSummary & Actions) {
  const { id, name, state, trackCount, trackName, send, onOpen, onTouch } = props
  const styles = useStyles()
  const paint = usePaint()
  const hue = hueFor(id)
  const playing = state === 'playing'
  const toFill = trackCount === 0 && onOpen
  const detail = trackName ?? (trackCount === 0 ? 'No tracks' : countText(trackCount, 'track'))

  const toggle = () => {
    send({ t: 'playlist', action: playing ? 'pause' : 'play', playlistId: id })
    feel('trigger')
  }
  return (
    <View style={[styles.card, playing && styles.playing]}>
      <LinearGradient
        colors={[tint(hue, playing ? 0.34 : 0.22), tint(hue, playing ? 0.1 : 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Press
        flat
        label={toFill ? `Fill playlist ${name}` : `${playing ? 'Pause' : 'Play'} playlist ${name}`}
        accessibilityHint={detail}
        style={styles.toggle}
        onPressIn={() => onTouch?.(id)}
        onPress={toFill ? () => onOpen(id) : toggle}
      >
        <View
          style={[
            styles.disc,
            { backgroundColor: playing ? paint.accent : blend(hue, paint.card, 0.45) },
          ]}
        >
          <Glyph
            name={toFill ? 'add' : playing ? 'pause' : 'play-arrow'}
            size={18}
            tone={playing ? 'onAccent' : 'ink'}
          />
        </View>
        <View style={styles.words}>
          <Txt kind="label" lines={1}>
            {name}
          </Txt>
          <Txt kind="caption" tone={state === 'stopped' ? 'muted' : 'ink'} lines={1}>
            {detail}
          </Txt>
        </View>
      </Press>
      {onOpen && (
        <GlyphButton
          label={`Open playlist ${name}`}
          glyph="queue-music"
          size={20}
          tone="muted"
          onPress={() => onOpen(id)}
        />
      )}
    </View>
  )
})

interface Props extends Actions {
  playlists: readonly PlaylistSummary[]
  /** Without it, there is no "New playlist". */
  onCreate?: () => void
}

export function PlaylistCards({ playlists, onCreate, ...actions }: Props) {
  const styles = useStyles()
  if (playlists.length === 0 && !onCreate) return null
  return (
    <PillStrip>
      {playlists.map((playlist) => (
        <Card key={playlist.id} {...playlist} {...actions} />
      ))}
      {onCreate && (
        <Press label="New playlist" style={styles.create} onPress={onCreate}>
          <Glyph name="playlist-add" tone="muted" />
          {playlists.length === 0 && (
            <Txt kind="label" tone="muted">
              New playlist
            </Txt>
          )}
        </Press>
      )}
    </PillStrip>
  )
}

const HEIGHT = 48

const useStyles = themed((paint) => ({
  // Its width never follows its words, so nothing moves under the thumb when a track changes.
  card: {
    width: 164,
    maxWidth: 290,
    minHeight: HEIGHT,
    marginVertical: space.xs,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  playing: { borderColor: paint.accent },
  toggle: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    borderRadius: corner.row,
  },
  disc: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  words: { flex: 1, minWidth: 0, marginRight: -space.sm },
  create: {
    minWidth: HEIGHT,
    minHeight: HEIGHT,
    marginVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: paint.fillStrong,
  },
}))
