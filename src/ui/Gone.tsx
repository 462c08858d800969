import { router } from 'expo-router'
import { Blank } from './Blank'
import { Button } from './Button'
import { Page } from './Page'

/** The screen for an address whose board, playlist or recap does not exist. */
export function Gone({ thing }: { thing: string }) {
  return (
    <Page overline="Tabletop Soundboard" title="Not found">
      <Blank glyph="explore-off" title={`No such ${thing}`} message="It may have been deleted.">
        <Button kind="main" label="Go to Boards" onPress={() => router.dismissTo('/')} />
      </Blank>
    </Page>
  )
}
