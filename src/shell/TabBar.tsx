import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { BarButton } from '@/ui/BarButton'

export const TABS = [
  { path: '/', name: 'Boards', glyph: 'grid-view' },
  { path: '/library', name: 'Library', glyph: 'library-music' },
  { path: '/recaps', name: 'Recaps', glyph: 'auto-stories' },
  { path: '/remote', name: 'Remote', glyph: 'settings-remote' },
  { path: '/settings', name: 'Settings', glyph: 'settings' },
] as const

export function TabBar({ current }: { current: string }) {
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ path, name, glyph }) => (
        <BarButton
          key={path}
          role="tab"
          label={name}
          text={name}
          glyph={glyph}
          lit={path === current}
          aria-selected={path === current}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row' } })
