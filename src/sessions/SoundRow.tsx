import { View } from 'react-native'
import { legibleOn } from '@/lib/colors'
import { countText, numberText } from '@/lib/wording'
import { usePaint } from '@/ui/paint'
import { ListRow } from '@/ui/Rows'
import { Txt } from '@/ui/Txt'
import type { Counted } from './figures'

interface Props {
  sound: Counted
  note?: string
  onPress?: () => void
}

/** A sound, its type's colour and how often it played. */
export function SoundRow({ sound: { name, color, count }, note, onPress }: Props) {
  const backgroundColor = legibleOn(usePaint().card, color, 3)
  return (
    <ListRow
      label={`${name}, ${countText(count, 'play')}`}
      text={name}
      detail={note}
      lead={<View style={{ width: 4, height: 20, borderRadius: 2, backgroundColor }} />}
      trail={
        <Txt kind="mono" tone="muted">
          ×{numberText(count)}
        </Txt>
      }
      style={{ minHeight: 44 }}
      onPress={onPress}
    />
  )
}
