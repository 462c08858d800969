// TODO(SESSIONS)
import { Page } from '@/ui/Page'

export function RecapsScreen() {
  return (
    <Page overline="Recaps" title="Recaps">
      {null}
    </Page>
  )
}
