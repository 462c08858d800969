// The root of every screen: the stack, the dock and bars beneath it, and sheets and toasts above.
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { View } from 'react-native'
import { prepareGestures, TouchRoot } from '@/platform/touchRoot'
import { noteTouch } from '@/sessions/touch'
import { PACE, useCalm } from '@/ui/motion'
import { Notices } from '@/ui/notices'
import { themed, usePaint } from '@/ui/paint'
import { useTrayCount } from '@/ui/Tray'
import { OpenTrays } from '@/ui/trays'
import { afterLaunch } from './afterLaunch'
import { Footing } from './Footing'
import { launch } from './launch'
import { LaunchTrouble, OtherTab } from './LaunchTrouble'
import { useLaunch } from './opening'

void SplashScreen.preventAutoHideAsync()

function Screens({ ready }: { ready: boolean }) {
  const paint = usePaint()
  const calm = useCalm()
  // Android has no modal views: what a sheet covers must hide itself from the screen reader.
  const covered = useTrayCount((count) => count > 0)
  const styles = useStyles()
  return (
    <View
      style={styles.fill}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      onPointerDown={noteTouch}
      onTouchStart={noteTouch}
    >
      <View role="main" style={styles.fill}>
        <Stack
          screenLayout={afterLaunch}
          screenOptions={{
            headerShown: false,
            animation: calm ? 'fade' : 'fade_from_bottom',
            animationDuration: PACE.slow,
            // A swipe from anywhere would take the drags that belong to sliders.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: paint.page },
          }}
        />
      </View>
      {ready && <Footing />}
    </View>
  )
}

export function AppShell() {
  const state = useLaunch()
  const { isLight } = usePaint()
  const styles = useStyles()

  useEffect(() => {
    // The shell mounts again after the error screen, with everything still running.
    const { step } = useLaunch.getState()
    if (step === 'opening' || step === 'waiting') void launch().then(SplashScreen.hide)
  }, [])

  useEffect(() => {
    if (state.step === 'ready') prepareGestures()
  }, [state.step])

  return (
    <TouchRoot style={styles.root}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      {(state.step === 'opening' || state.step === 'ready') && (
        <Screens ready={state.step === 'ready'} />
      )}
      {state.step === 'waiting' && <OtherTab />}
      {state.step === 'failed' && <LaunchTrouble error={state.error} retry={launch} />}
      <OpenTrays />
      <Notices />
    </TouchRoot>
  )
}

const useStyles = themed((paint) => ({
  root: { flex: 1, backgroundColor: paint.page },
  fill: { flex: 1, minHeight: 0 },
}))
