// What a tile shows above its slider.
import { StyleSheet, View } from 'react-native'
import { blend, tint } from '@/lib/colors'
import { lengthText } from '@/lib/wording'
import { Glyph, type GlyphName } from '@/ui/Glyph'
import { usePaint } from '@/ui/paint'
import { corner, FACES, space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { Waveform } from '@/ui/Waveform'
import { TimeLeft, Veil, type Progress } from './TileProgress'
import type { TileView } from './tileView'

interface Props {
  tile: TileView
  width: number
  /** Leaves out the waveform, and puts the disc beside the name. */
  low: boolean
  color: string
  ground: string
  progress?: Progress
}

const DISC = 32
const WAVE_HEIGHT = 24
const SMALL_PRINT = { kind: 'caption', maxFontSizeMultiplier: 1.2, lines: 1 } as const

/** Room for two lines of name, the small print and, unless it is `low`, the waveform. */
export const faceHeight = (low: boolean, textScale: number) =>
  Math.ceil((low ? 6 : 46) + 50 * textScale)

export const kindText = ({ missing, room, typeName }: TileView) =>
  missing ? 'File missing' : (room ?? typeName)

export function TileFace({ tile, width, low, color, ground, progress }: Props) {
  const { missing, durationMs, loop } = tile
  const { card } = usePaint()
  const live = tile.state !== 'stopped'
  const paused = tile.state === 'paused'
  const tone = live ? 'ink' : 'muted'
  const timing = progress && durationMs ? { ...progress, durationMs, paused } : undefined
  const glyph: GlyphName = missing ? 'link-off' : paused ? 'pause' : live ? 'stop' : 'play-arrow'

  const disc = (
    <View
      style={[
        styles.disc,
        low && styles.discAside,
        { backgroundColor: live ? color : tint(color, 0.16) },
      ]}
    >
      <Glyph name={glyph} size={20} color={live ? card : color} />
    </View>
  )
  return (
    <>
      <Txt kind="label" tone={missing ? 'muted' : 'ink'} lines={2} style={styles.name}>
        {tile.name}
      </Txt>
      {low ? (
        disc
      ) : (
        <View style={styles.middle}>
          <View style={styles.wave}>
            <Waveform
              waveform={tile.waveform ?? null}
              color={live ? color : blend(ground, color, 0.55)}
              width={width - DISC - 3 * space.md}
              height={WAVE_HEIGHT}
            />
            {timing && (
              <Veil key={`${timing.serial} ${loop}`} {...timing} loop={loop} color={ground} />
            )}
          </View>
          {disc}
        </View>
      )}
      <View style={[styles.facts, !low && styles.underWave]}>
        {loop && <Glyph name="repeat" size={13} tone={tone} />}
        {!!tile.room && <Glyph name="surround-sound" size={13} tone={tone} />}
        <Txt {...SMALL_PRINT} tone={tone} style={styles.kind}>
          {kindText(tile)}
        </Txt>
        {!!durationMs && !missing && (
          <Txt {...SMALL_PRINT} tone={tone} style={styles.time}>
            {timing ? <TimeLeft {...timing} /> : lengthText(durationMs)}
          </Txt>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  name: { flex: 1, marginRight: 20 },
  middle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wave: { overflow: 'hidden' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  underWave: { marginTop: 2 },
  kind: { flex: 1 },
  time: { fontFamily: FACES.mono },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  discAside: { position: 'absolute', top: space.md, left: space.sm },
})
