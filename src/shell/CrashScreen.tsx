import type { ErrorBoundaryProps } from 'expo-router'
import { View } from 'react-native'
import { causeText } from '@/lib/wording'
import { send } from '@/playback/send'
import { Blank } from '@/ui/Blank'
import { Button } from '@/ui/Button'
import { usePaint } from '@/ui/paint'

/** Sound goes on when a screen fails, so this one can stop it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={{ flex: 1, backgroundColor: usePaint().page }}>
      <Blank
        glyph="error-outline"
        title="This screen ran into a fault"
        message={`Your boards and sounds are safe. The fault: ${causeText(error)}`}
      >
        <Button kind="main" label="Try again" onPress={() => void retry()} />
        <Button label="Stop all" glyph="stop" onPress={() => send({ t: 'stop' })} />
      </Blank>
    </View>
  )
}
