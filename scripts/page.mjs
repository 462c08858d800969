// Arranges the exported page so that the parts of launch overlap. SQLite's worker starts first. The
// small entry then opens the database, while the browser reads the screens' scripts on other threads.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, sep } from 'node:path'

const SCRIPTS = '_expo/static/js/web'

/** The first screen waits for these. The card's fonts load with the card. */
const INTERFACE_FONT = /(Inter|GeistMono|LibreBaskerville|MaterialIcons)[\w.]+\.ttf$/

export function arrangePage(folder) {
  const names = readdirSync(join(folder, SCRIPTS))
  const address = (chunk) => {
    const name = names.find((each) => each.startsWith(`${chunk}-`) && each.endsWith('.js'))
    if (!name) throw new Error(`The export has no ${chunk} script.`)
    return `/${SCRIPTS}/${name}`
  }
  const script = (chunk) => `<script src="${address(chunk)}" defer></script>`
  // Our patch to expo-sqlite takes this worker over.
  const worker = `<script>sqliteWorker = new Worker('${address('worker')}')</script>`
  const fonts = readdirSync(folder, { recursive: true })
    .filter((path) => INTERFACE_FONT.test(path))
    .map(
      (path) => `<link rel="preload" as="font" crossorigin href="/${path.replaceAll(sep, '/')}">`,
    )

  const file = join(folder, 'index.html')
  const page = readFileSync(file, 'utf8')
    .replace('<title>', `${worker}<title>`)
    .replace(script('__common'), '')
    .replace('</body>', `${script('__common')}${script('entry')}${fonts.join('')}</body>`)
    // Scripts take longer to read than fonts, but the browser would fetch the fonts first.
    .replaceAll(' defer>', ' defer fetchpriority="high">')
    .replaceAll(' as="font"', ' as="font" fetchpriority="low"')
  writeFileSync(file, page)
}
