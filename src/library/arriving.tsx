// Where dropped and shared files go.
import { View } from 'react-native'
import { readRows } from '@/db/catalog'
import { listenForArrivals } from '@/platform/arrivals'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { corner, space } from '@/ui/tokens'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'
import { countText } from '@/lib/wording'
import { chooseDestination } from './browsing/destinations'
import { importTo, withSources } from './importing/flow'
import { destinationName, type Destination } from './importing/placing'

/** The board or playlist at an address; anywhere else, the Library. */
function destinationAt(path: string): Destination {
  const [, kind, id = ''] = path.split('/')
  const known =
    (kind === 'board' || kind === 'playlist') && destinationName(readRows(), { kind, id })
  return known ? { kind, id } : { kind: 'library' }
}

function DropVeil({ to }: { to: Destination }) {
  const styles = useStyles()
  return (
    <View style={styles.veil}>
      <View style={styles.target}>
        <Glyph name="file-download" size={40} tone="accentInk" />
        <Txt kind="title" style={styles.text}>
          Drop to add to {destinationName(readRows(), to)}
        </Txt>
        <Txt kind="meta" tone="muted" style={styles.text}>
          Files or whole folders. Nothing is uploaded.
        </Txt>
      </View>
    </View>
  )
}

export function acceptArrivals() {
  let liftVeil = () => {}
  listenForArrivals({
    onHover(path) {
      liftVeil()
      if (path === null) return
      void openTray((close) => {
        liftVeil = close
        return <DropVeil to={destinationAt(path)} />
      })
    },
    onFiles: (files, path) =>
      void withSources(files, async (sources) => {
        const overline = `${countText(sources.length, 'file')} shared`
        const to = path === null ? await chooseDestination(overline, true) : destinationAt(path)
        if (to) await importTo(to, sources)
      }),
  })
}

const useStyles = themed((paint) => ({
  veil: {
    position: 'absolute',
    inset: 0,
    padding: space.lg,
    backgroundColor: paint.page,
    opacity: 0.94,
    pointerEvents: 'none',
  },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    borderRadius: corner.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: paint.accent,
    backgroundColor: paint.wash,
  },
  text: { textAlign: 'center' },
}))
