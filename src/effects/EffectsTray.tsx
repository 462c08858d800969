// The Effects sheet. It reads no store, so a remote can show its host's board in it.
import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import type { Send } from '@/playback/commands'
import type { PlayState } from '@/playback/live'
import { TitledFader } from '@/ui/Fader'
import { themed } from '@/ui/paint'
import { Pill, PillStrip } from '@/ui/Pill'
import { Segments } from '@/ui/Segments'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { Txt } from '@/ui/Txt'
import { presetOf } from './presets'
import { RoomGrid } from './RoomGrid'

interface InRoom {
  name: string
  effectId: string | null
  effectMix: number
}

interface EffectsTrayProps {
  board: InRoom
  players: readonly (InRoom & { id: string; state: PlayState })[]
  send: Send
  onClose: () => void
}

const SCOPES = { board: 'Whole board', player: 'One player' }

export function EffectsTray({ board, players, send, onClose }: EffectsTrayProps) {
  const styles = useStyles()
  const [scope, setScope] = useState<keyof typeof SCOPES>('board')
  const [chosenId, setChosenId] = useState<string>()
  // What played when the sheet opened comes first, and nothing moves under the thumb after that.
  const [playing] = useState(
    () => new Set(players.filter(({ state }) => state !== 'stopped').map(({ id }) => id)),
  )
  const listed = [...players].sort((a, b) => Number(playing.has(b.id)) - Number(playing.has(a.id)))
  const player =
    scope === 'player' ? (listed.find(({ id }) => id === chosenId) ?? listed[0]) : undefined
  const { effectId: storedId, effectMix } = player ?? board
  const effectId = presetOf(storedId)?.id ?? null
  const choose = (room: string | null, mix: number) =>
    send({ t: 'effect', effectId: room, mix, playerId: player?.id })

  return (
    <Tray tall overline={board.name} title="Effects" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.scrolled}>
        {players.length > 0 && (
          <View style={styles.inset}>
            <Segments label="Apply to" options={SCOPES} value={scope} onChange={setScope} />
          </View>
        )}
        {player && (
          <View role="radiogroup" aria-label="Player">
            <PillStrip>
              {listed.map(({ id, name, state }) => (
                <Pill
                  key={id}
                  label={`Only ${name}`}
                  text={name}
                  glyph={state === 'playing' ? 'volume-up' : undefined}
                  chosen={id === player.id}
                  onPress={() => setChosenId(id)}
                />
              ))}
            </PillStrip>
            <Txt kind="meta" tone="muted" style={styles.inset}>
              Its own room replaces the board’s. With None, it follows the board.
            </Txt>
          </View>
        )}
        <RoomGrid chosen={effectId} onChoose={(room) => choose(room, effectMix)} />
      </ScrollView>
      <View style={[styles.inset, styles.mix]}>
        <TitledFader
          label="Wet/dry"
          title={player && `Wet/dry for ${player.name}`}
          value={effectMix}
          describe={(mix) => `${mix}% wet`}
          onChange={(mix) => choose(effectId, mix)}
        />
      </View>
    </Tray>
  )
}

const useStyles = themed((paint) => ({
  scrolled: { gap: space.md, paddingBottom: space.md },
  inset: { paddingHorizontal: space.lg },
  mix: { paddingTop: space.md, borderTopWidth: 1, borderColor: paint.hairline },
}))
