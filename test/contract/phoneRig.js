// The contract's rig on the phone's engine.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { openPhone } from '../phone-engine/phone'
import { MODES } from './cases'

/** Runs a case. `options` are those of `openPhone`. */
export async function runOnPhone(run, mode, options) {
  const phone = await openPhone('test/contract/phoneEntry.js', options)
  try {
    return await run({
      engine: phone.app.openEngine(MODES[mode]),
      store: phone.store,
      carried: (name) => readFileSync(join(__dirname, 'files', name)),
      render: async (seconds) => (await phone.render(seconds)).left,
      census: phone.census,
    })
  } finally {
    await phone.close()
  }
}
