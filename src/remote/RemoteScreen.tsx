// TODO(REMOTE)
import { Page } from '@/ui/Page'

export function RemoteScreen() {
  return (
    <Page overline="Remote" title="Remote">
      {null}
    </Page>
  )
}
