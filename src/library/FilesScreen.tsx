// TODO(LIBRARY)
import { Page } from '@/ui/Page'

export function FilesScreen() {
  return (
    <Page overline="Library" title="Library">
      {null}
    </Page>
  )
}
