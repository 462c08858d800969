// What shows in place of the app while the user's data cannot be opened.
import { rescueFiles } from '@/backup/exporting'
import { causeText } from '@/lib/wording'
import { Blank } from '@/ui/Blank'
import { Button } from '@/ui/Button'
import { Txt } from '@/ui/Txt'

function reasonFor(error: unknown) {
  const cause = causeText(error).replace(/^(Error: )+/, '')
  return /malformed|not a database/.test(cause)
    ? 'The database is damaged.'
    : cause.replace(/\.?$/, '.')
}

export function LaunchTrouble({ error, retry }: { error: unknown; retry: () => unknown }) {
  return (
    <Blank
      glyph="error-outline"
      title="Your boards could not be opened"
      message={`${reasonFor(error)} Nothing has been changed or deleted.`}
    >
      <Button kind="main" label="Save my files" glyph="archive" onPress={rescueFiles} />
      <Button label="Try again" onPress={retry} />
      <Txt kind="meta" tone="muted" style={{ textAlign: 'center' }}>
        To start again from a backup, save your files first. Then reinstall the app, or in a browser
        clear this site’s data.
      </Txt>
    </Blank>
  )
}

export const OtherTab = () => (
  <Blank
    glyph="tab"
    title="Open in another tab"
    message="Your boards can be open in only one tab at a time. Carry on in the other one, or close it and this one takes over."
  />
)
