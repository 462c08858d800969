// One sound player. It knows nothing of where its state comes from, so a remote shows the same.
import { View } from 'react-native'
import { blend, legibleOn, tint } from '@/lib/colors'
import { lengthText } from '@/lib/wording'
import { tapMeans, type Send } from '@/playback/commands'
import { GlyphButton } from '@/ui/Button'
import type { MoveProps } from '@/ui/DragGrid'
import { Fader } from '@/ui/Fader'
import { feel } from '@/ui/feel'
import { Glyph } from '@/ui/Glyph'
import { themed, usePaint } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useShortWindow } from '@/ui/width'
import { kindText, TileFace } from './TileFace'
import type { Progress } from './TileProgress'
import type { TileView } from './tileView'

interface Props {
  tile: TileView
  width: number
  move: MoveProps
  send: Send
  /** Given once the sound has begun. */
  progress?: Progress
  onTouch?: () => void
  onEdit?: () => void
  onRelink?: () => void
  /** Given while tiles are being selected: a tap then selects, and plays nothing. */
  selection?: { selected: boolean; toggle: () => void }
}

export function Tile(props: Props) {
  const { tile, width, move, send, progress, onTouch, onEdit, onRelink, selection } = props
  const { id: playerId, name, missing, durationMs } = tile
  const styles = useStyles()
  const paint = usePaint()
  const low = useShortWindow()
  const live = tile.state !== 'stopped'
  const restarts = live && tile.restartOnTap
  const color = missing ? paint.muted : legibleOn(paint.card, tile.color, 3)
  const ground = live ? blend(paint.card, tile.color, 0.14) : missing ? paint.page : paint.card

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
  const details = [
    kindText(tile),
    tile.loop && 'loops',
    !missing && durationMs && lengthText(durationMs),
  ]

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
        accessibilityHint={details.filter(Boolean).join(', ')}
        style={[styles.face, low && styles.lowFace]}
      >
        <TileFace {...{ tile, width, low, color, ground, progress }} />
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
        <Press
          label={`Stop ${name}`}
          style={[styles.overDisc, low ? styles.left : styles.right]}
          onPress={() => fire('stop')}
        />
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
  face: {
    flex: 1,
    paddingTop: 10,
    paddingHorizontal: space.md,
    // Reaches under the slider, so that a focus ring clears the small print.
    paddingBottom: 6,
    marginBottom: -6,
    borderRadius: corner.card,
  },
  lowFace: { paddingTop: 6, paddingLeft: 48 },
  overDisc: { position: 'absolute', bottom: THUMB, width: 48, height: THUMB },
  left: { left: 0 },
  right: { right: 0 },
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
