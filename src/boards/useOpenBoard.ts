// What holds while a board is the screen in front.
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { adjust, readRows, useCatalog } from '@/db/catalog'
import { preferencesOf } from '@/db/select'
import { checkStoredFiles } from '@/library/missing'
import { keepScreenOn } from '@/platform/screenOn'
import { listenForKeys } from '@/platform/keys'
import { tileState, useLive } from '@/playback/live'
import { send } from '@/playback/send'
import { useLatest } from '@/ui/useLatest'
import { select } from './selection'

const NUMBER_KEYS = [...'1234567890']

export function useOpenBoard(boardId: string, visible: readonly string[]) {
  const keepAwake = useCatalog((catalog) => preferencesOf(catalog).keepAwake)

  const fireByKey = useLatest((key: string) => {
    const playerId = visible[NUMBER_KEYS.indexOf(key)]
    if (playerId === undefined) return false
    const stops =
      tileState(useLive.getState(), playerId) !== 'stopped' &&
      !readRows().players.get(playerId)?.restartOnTap
    send({ t: stops ? 'stop' : 'play', playerId })
    return true
  })

  useFocusEffect(useCallback(() => listenForKeys(fireByKey), [fireByKey]))
  useFocusEffect(useCallback(() => (keepAwake ? keepScreenOn() : undefined), [keepAwake]))
  useFocusEffect(
    useCallback(() => {
      useLive.setState({ boardId })
      adjust('boards', boardId, { lastUsedAt: Date.now() })
      void checkStoredFiles()
      return () => select(null)
    }, [boardId]),
  )
}
