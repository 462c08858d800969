// What stays under the thumb: the dock, and beneath it the tab bar or the board's own bar.
import { usePathname } from 'expo-router'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCatalog } from '@/db/catalog'
import { EffectsControl } from '@/effects/EffectsControl'
import { Dock } from '@/playback/Dock'
import { useLive } from '@/playback/live'
import { ServerControl } from '@/remote/ServerControl'
import { RecordingBadge } from '@/sessions/RecordingBadge'
import { recordingOf } from '@/sessions/select'
import { SessionControl } from '@/sessions/SessionControl'
import { themed } from '@/ui/paint'
import { useShortWindow } from '@/ui/width'
import { TabBar, TABS } from './TabBar'

export function Footing() {
  const path = usePathname()
  const styles = useStyles()
  const short = useShortWindow()
  const part = short && styles.half
  const { bottom, left, right } = useSafeAreaInsets()
  const boardId = useCatalog(({ boards }) => boards.get(path.replace('/board/', ''))?.id)
  const onTab = TABS.some((tab) => tab.path === path)
  const live = useLive(({ tiles, playlist, held }) => tiles.size > 0 || playlist !== null || held)
  const recording = useCatalog((catalog) => !!recordingOf(catalog))
  // Where sounds are started it is always there, so that nothing moves under the thumb.
  const onPlaylist = path.startsWith('/playlist/')
  const docked = !!boardId || onPlaylist || live || recording
  return (
    <View
      role="navigation"
      style={[
        (docked || onTab) && styles.footing,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={short ? styles.sideBySide : styles.column}>
        {docked && (
          <View style={part}>
            <Dock transport={!onPlaylist}>{!boardId && <RecordingBadge inline />}</Dock>
          </View>
        )}
        {onTab && (
          <View style={part}>
            <TabBar current={path} />
          </View>
        )}
        {boardId && (
          <View style={[styles.boardBar, part]}>
            <SessionControl boardId={boardId} />
            <RecordingBadge />
            <ServerControl />
            <EffectsControl boardId={boardId} />
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = themed((paint) => ({
  footing: { borderTopWidth: 1, borderColor: paint.hairline, backgroundColor: paint.well },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  boardBar: { flexDirection: 'row', alignItems: 'center' },
}))
