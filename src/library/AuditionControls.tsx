// The button, seek bar and docked strip of an audition.
import { useState } from 'react'
import { View } from 'react-native'
import { clockText, lengthText } from '@/lib/wording'
import { GlyphButton } from '@/ui/Button'
import { Fader } from '@/ui/Fader'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { corner, space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useTick } from '@/ui/useTick'
import { Waveform } from '@/ui/Waveform'
import { audition, stopAudition, useAudition, type Audible } from './audition'

const TICK_MS = 100

export function AuditionButton({ sound }: { sound: Audible }) {
  const styles = useStyles()
  const playing = useAudition((now) => now.sound?.key === sound.key)
  return (
    <Press
      label={`${playing ? 'End audition of' : 'Audition'} ${sound.name}`}
      disabled={!sound.start}
      style={styles.reach}
      onPress={() => (playing ? stopAudition() : void audition(sound))}
    >
      <View style={[styles.disc, playing && styles.playing]}>
        <Glyph name={playing ? 'stop' : 'play-arrow'} tone={playing ? 'onAccent' : 'ink'} />
      </View>
    </Press>
  )
}

/** Shows where an audition is. Letting go of it plays from there. */
function SeekBar({ sound }: { sound: Audible }) {
  const styles = useStyles()
  const listening = useAudition((now) => (now.sound?.key === sound.key ? now.listening : null))
  const positionMs = useTick(() => listening?.positionMs() ?? 0, TICK_MS, listening !== null)
  return (
    <View style={styles.seek}>
      <Fader
        label="Audition position"
        max={sound.durationMs}
        value={Math.min(positionMs, sound.durationMs)}
        describe={clockText}
        style={styles.fill}
        onRelease={(ms) => (listening ? listening.seek(ms) : void audition(sound, ms))}
      />
      <Txt kind="mono" tone="muted">
        {listening ? `${clockText(positionMs)} / ` : ''}
        {lengthText(sound.durationMs)}
      </Txt>
    </View>
  )
}

interface PanelProps {
  sound: Audible
  waveform: string | null
  color: string
}

/** One file's waveform over its controls. */
export function AuditionPanel({ sound, waveform, color }: PanelProps) {
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {!!waveform && <Waveform waveform={waveform} color={color} width={width} height={44} />}
      <View style={styles.controls}>
        <AuditionButton sound={sound} />
        <View style={styles.fill}>
          <SeekBar sound={sound} />
        </View>
      </View>
    </View>
  )
}

/** Docks under a list while one of its files is heard. */
export function AuditionBar() {
  const styles = useStyles()
  const sound = useAudition((now) => now.sound)
  if (!sound) return null
  return (
    <View style={styles.bar}>
      <View style={styles.fill}>
        <Txt kind="label" lines={1} style={styles.name}>
          {sound.name}
        </Txt>
        <SeekBar sound={sound} />
      </View>
      <GlyphButton filled label="End audition" glyph="stop" onPress={stopAudition} />
    </View>
  )
}

const useStyles = themed((paint) => ({
  reach: { width: THUMB, height: THUMB, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 7, borderRadius: corner.pill, backgroundColor: paint.fill },
  playing: { backgroundColor: paint.accent },
  fill: { flex: 1, minWidth: 0 },
  seek: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: -space.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.hairline,
    backgroundColor: paint.card,
  },
  name: { marginTop: space.md, marginBottom: -space.sm, paddingLeft: space.sm },
}))
