// What holds while a board is the screen in front.
import { useFocusEffect, useNavigation } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { jot, readRows, useCatalog } from '@/db/catalog'
import { preferencesOf } from '@/db/select'
import { checkStoredFiles } from '@/library/missing'
import { keepScreenOn } from '@/platform/screenOn'
import { listenForKeys } from '@/platform/keys'
import { tapMeans } from '@/playback/commands'
import { tileState, useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { useLatest } from '@/ui/useLatest'
import { select, useSelection } from './selection'

const NUMBER_KEYS = [...'1234567890']

export function useOpenBoard(boardId: string, visible: readonly string[]) {
  const keepAwake = useCatalog((catalog) => preferencesOf(catalog).keepAwake)

  const navigation = useNavigation()
  const fireByKey = useLatest((key: string) => {
    const player = readRows().players.get(visible[NUMBER_KEYS.indexOf(key)] ?? '')
    if (!player || !navigation.isFocused() || useSelection.getState()) return false
    const state = tileState(useLive.getState(), player.id)
    send({ t: tapMeans(state, player.restartOnTap), playerId: player.id })
    return true
  })

  // Not a focus effect, which begins a render after the tiles are on screen.
  useEffect(() => listenForKeys(fireByKey), [fireByKey])
  useFocusEffect(useCallback(() => (keepAwake ? keepScreenOn() : undefined), [keepAwake]))
  useFocusEffect(
    useCallback(() => {
      useLive.setState({ boardId })
      jot('boards', boardId, { lastUsedAt: Date.now() })
      void checkStoredFiles()
      return () => select(null)
    }, [boardId]),
  )
}
