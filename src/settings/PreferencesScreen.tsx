// TODO(LEAD)
import { Page } from '@/ui/Page'

export function PreferencesScreen() {
  return (
    <Page overline="Settings" title="Settings">
      {null}
    </Page>
  )
}
