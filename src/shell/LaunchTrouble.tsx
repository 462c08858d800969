import { causeText } from '@/lib/wording'
import { Blank } from '@/ui/Blank'
import { Button } from '@/ui/Button'

/** Shown in place of the app when the user's data will not open. */
export function LaunchTrouble({ error, retry }: { error: unknown; retry: () => unknown }) {
  return (
    <Blank glyph="error-outline" title="Your boards could not be opened" message={causeText(error)}>
      <Button kind="main" label="Try again" onPress={retry} />
    </Blank>
  )
}
