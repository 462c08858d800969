// Orders the exported page's scripts. The small entry runs first and opens the database, while the
// browser reads the screens' scripts on other threads. Expo would put the shared script before the
// entry, and fetch the screens only once the entry had asked for them.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const SCRIPTS = '_expo/static/js/web'

export function orderScripts(folder) {
  const file = join(folder, 'index.html')
  const page = readFileSync(file, 'utf8')
  const [shared] = page.match(/<script src="[^"]*\/__common-[^>]*><\/script>/)
  const screens = readdirSync(join(folder, SCRIPTS)).find((name) => /^entry-\w+\.js$/.test(name))
  const last = `${shared}<script src="/${SCRIPTS}/${screens}" defer></script></body>`
  writeFileSync(file, page.replace(shared, '').replace('</body>', last))
}
