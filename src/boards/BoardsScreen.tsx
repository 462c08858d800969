// TODO(LEAD)
import { Page } from '@/ui/Page'

export function BoardsScreen() {
  return (
    <Page overline="Boards" title="Boards">
      {null}
    </Page>
  )
}
