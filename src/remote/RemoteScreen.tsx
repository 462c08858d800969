import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { create } from 'zustand'
import { Page, PageScroll } from '@/ui/Page'
import { Segments } from '@/ui/Segments'
import { Txt } from '@/ui/Txt'
import { useHosting } from './hosting'
import { HostTab } from './HostTab'
import { leaveHost, useJoining } from './joining'
import { JoinTab } from './JoinTab'
import { NetworkTrouble } from './NetworkTrouble'
import { keepSurroundingsFresh } from './surroundings'

const TABS = { host: 'Host', join: 'Join' }

const useTab = create<keyof typeof TABS>(() => 'host')

export const showJoinTab = () => useTab.setState('join', true)

/** Opens the Remote Board when a join succeeds. One that the user walks away from is dropped. */
function followJoin() {
  const unsubscribe = useJoining.subscribe(({ phase }, before) => {
    if (phase === 'joined' && before.phase === 'joining') router.push('/remote-board')
  })
  return () => {
    unsubscribe()
    if (useJoining.getState().phase === 'joining') leaveHost()
  }
}

export function RemoteScreen() {
  const tab = useTab()
  const isHosting = useHosting(({ status }) => status !== 'off')
  useFocusEffect(useCallback(() => keepSurroundingsFresh(), []))
  useFocusEffect(useCallback(() => followJoin(), []))
  return (
    <Page overline="Second device" title="Remote">
      <PageScroll>
        <Segments
          role="tab"
          label="This device’s part"
          options={TABS}
          value={tab}
          onChange={(chosen) => useTab.setState(chosen, true)}
        />
        <NetworkTrouble />
        {tab === 'host' ? (
          <HostTab />
        ) : isHosting ? (
          <Txt kind="meta" tone="muted">
            This device is hosting. Stop its server on the Host tab to join another.
          </Txt>
        ) : (
          <JoinTab />
        )}
      </PageScroll>
    </Page>
  )
}
