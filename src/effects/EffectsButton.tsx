import { BarButton } from '@/ui/BarButton'
import { roomName } from './presets'

/** Opens the Effects sheet from a bottom bar, and names the board's room. */
export function EffectsButton(props: { effectId: string | null; onPress: () => void }) {
  const room = roomName(props.effectId)
  return (
    <BarButton
      label="Effects"
      accessibilityHint={room ? `The room is ${room}` : ''}
      glyph="surround-sound"
      text={room ?? 'Effects'}
      lit={room !== null}
      onPress={props.onPress}
    />
  )
}
