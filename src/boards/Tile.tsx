// One sound player. It knows nothing of where its state comes from, so a remote shows the same.
import { View } from 'react-native'
import { blend, legibleOn, tint } from '@/lib/colors'
import { lengthText } from '@/lib/wording'
import { tapMeans, type Send } from '@/playback/commands'
import type { PlayState } from '@/playback/live'
import { GlyphButton } from '@/ui/Button'
import type { MoveProps } from '@/ui/DragGrid'
import { Fader } from '@/ui/Fader'
import { feel } from '@/ui/feel'
import { Glyph, type GlyphName } from '@/ui/Glyph'
import { themed, usePaint } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, FACES, space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { Waveform } from '@/ui/Waveform'
import { TimeLeft, Veil } from './TileProgress'

export interface TileView {
  id: string
  name: string
  state: PlayState
  volume: number
  loop: boolean
  restartOnTap: boolean
  missing: boolean
  typeName: string
  color: string
  /** The name of its own room. */
  room?: string | null
  durationMs?: number
  waveform?: string | null
}

interface Props {
  tile: TileView
  width: number
  move: MoveProps
  send: Send
  /** Given once the sound has begun. `serial` changes when it begins again. */
  progress?: { serial: number; readPositionMs: () => number }
  onTouch?: () => void
  onEdit?: () => void
  onRelink?: () => void
  /** Given while tiles are being selected: a tap then selects, and plays nothing. */
  selection?: { selected: boolean; toggle: () => void }
}

const DISC = 32
const WAVE_HEIGHT = 24

export function Tile(props: Props) {
  const { tile, width, move, send, progress, onTouch, onEdit, onRelink, selection } = props
  const { id: playerId, name, missing, durationMs } = tile
  const styles = useStyles()
  const paint = usePaint()
  const live = tile.state !== 'stopped'
  const paused = tile.state === 'paused'
  const restarts = live && tile.restartOnTap
  const color = missing ? paint.muted : legibleOn(paint.card, tile.color, 3)
  const ground = live ? blend(paint.card, tile.color, 0.14) : missing ? paint.page : paint.card
  const timing = progress && durationMs ? { ...progress, durationMs, paused } : undefined

  const fire = (t: 'play' | 'stop') => {
    send({ t, playerId })
    feel(missing ? 'refuse' : 'trigger')
  }
  const main = selection
    ? ({
        role: 'checkbox',
        label: name,
        'aria-checked': selection.selected,
        onPress: selection.toggle,
      } as const)
    : {
        label: `${restarts ? 'Restart' : live ? 'Stop' : 'Play'} ${name}`,
        onPress: () => fire(tapMeans(tile.state, tile.restartOnTap)),
        onPressIn: onTouch,
      }
  const glyph: GlyphName = missing ? 'link-off' : paused ? 'pause' : live ? 'stop' : 'play-arrow'
  const kind = missing ? 'File missing' : (tile.room ?? tile.typeName)

  return (
    <View
      style={[
        styles.tile,
        { borderColor: color, backgroundColor: ground },
        live && { boxShadow: `0 0 0 1px ${color}, 0 0 16px ${tint(tile.color, 0.5)}` },
        missing && styles.missing,
      ]}
    >
      <Press
        {...move}
        {...main}
        accessibilityHint={`${kind}${tile.loop ? ', loops' : ''}`}
        style={styles.face}
      >
        <Txt kind="label" tone={missing ? 'muted' : 'ink'} lines={2} style={styles.name}>
          {name}
        </Txt>
        <View style={styles.middle}>
          <View style={styles.wave}>
            <Waveform
              waveform={tile.waveform ?? null}
              color={live ? color : blend(ground, color, 0.55)}
              width={width - DISC - 3 * space.md}
              height={WAVE_HEIGHT}
            />
            {timing && (
              <Veil
                key={`${timing.serial} ${tile.loop}`}
                {...timing}
                loop={tile.loop}
                color={ground}
              />
            )}
          </View>
          <View style={[styles.disc, { backgroundColor: live ? color : tint(color, 0.16) }]}>
            <Glyph name={glyph} size={20} color={live ? paint.card : color} />
          </View>
        </View>
        <View style={styles.facts}>
          {tile.loop && <Glyph name="repeat" size={13} tone={live ? 'ink' : 'muted'} />}
          {!!tile.room && <Glyph name="surround-sound" size={13} tone="muted" />}
          <Txt kind="caption" tone={live ? 'ink' : 'muted'} lines={1} style={styles.kind}>
            {kind}
          </Txt>
          {!!durationMs && !missing && (
            <Txt kind="caption" tone={live ? 'ink' : 'muted'} style={styles.time}>
              {timing ? <TimeLeft {...timing} /> : lengthText(durationMs)}
            </Txt>
          )}
        </View>
        {selection && (
          <View style={styles.tick}>
            <Glyph
              name={selection.selected ? 'check-circle' : 'radio-button-unchecked'}
              tone={selection.selected ? 'accentInk' : 'muted'}
            />
          </View>
        )}
      </Press>
      {restarts && !selection && (
        <Press label={`Stop ${name}`} style={styles.overDisc} onPress={() => fire('stop')} />
      )}
      {onEdit && !selection && (
        <GlyphButton
          label={`Edit ${name}`}
          glyph="edit"
          size={16}
          tone="muted"
          style={styles.edit}
          onPress={onEdit}
        />
      )}
      {missing && onRelink ? (
        <Press label={`Relink ${name}`} style={styles.relink} onPress={onRelink}>
          <Glyph name="link" size={18} tone="accentInk" />
          <Txt kind="label" tone="accentInk">
            Relink
          </Txt>
        </Press>
      ) : (
        <Fader
          label={`${name} volume`}
          value={tile.volume}
          color={live ? color : blend(ground, paint.muted, 0.6)}
          style={styles.fader}
          onChange={(value) => send({ t: 'volume', playerId, value })}
        />
      )}
    </View>
  )
}

const useStyles = themed((paint) => ({
  tile: { flex: 1, borderRadius: corner.card, borderWidth: 1 },
  missing: { borderStyle: 'dashed', borderColor: paint.muted },
  face: { flex: 1, paddingTop: 10, paddingHorizontal: space.md, borderRadius: corner.card },
  name: { flex: 1, marginRight: 24 },
  middle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wave: { overflow: 'hidden' },
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginTop: 2,
  },
  kind: { flex: 1 },
  time: { fontFamily: FACES.mono },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  overDisc: { position: 'absolute', right: 0, bottom: THUMB, width: 52, height: THUMB },
  edit: { position: 'absolute', top: -2, right: -2 },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
  fader: { marginHorizontal: 10 },
  relink: {
    height: THUMB,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
  },
}))
