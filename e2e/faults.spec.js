// Kills the browser ten times during each of five activities: five times with a commit half
// written, and five times a seeded delay after the press.
import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { setTimeout as delay } from 'node:timers/promises'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { hashOf, seededRandom } from '../src/lib/numbers'
import { keptRows } from '../test/campaign'
import { tone, wavFile } from '../test/sound/make'
import { button, pick, tab } from './support/app'
import { freezeMidCommit, startBrowser } from './support/killing'
import { createWorld, readStorage, seed } from './support/seed'
import { expect, test } from './support/test'

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')
const namesInOrder = ({ players }) =>
  players.toSorted((a, b) => a.position - b.position).map(({ name }) => name)

/** The kept backup with other ids and other audio, so that each round has something to add. */
function freshBackup(round) {
  const entries = unzipSync(readFileSync('test/fixtures/backup-1.zip'))
  const renamed = (text) => text.replace(/[\da-f]{8}(?=-[\da-f]{4}-)/g, (id) => `${id}${round}`)
  const manifest = JSON.parse(renamed(strFromU8(entries['manifest.json'])))
  const audio = Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [renamed(name), Uint8Array.of(...bytes, round)]),
  )
  for (const file of manifest.tables.audioFiles) {
    const bytes = audio[file.localUri]
    Object.assign(file, { hash: sha256(bytes), sizeBytes: bytes.length })
  }
  manifest.checksum = sha256(JSON.stringify(manifest.tables))
  const buffer = Buffer.from(
    zipSync({ ...audio, 'manifest.json': strToU8(JSON.stringify(manifest)) }),
  )
  return { name: 'backup.zip', mimeType: 'application/zip', buffer }
}

/** `act` resolves when the user has been told that it is done; `told` says whether they were. */
const ACTIVITIES = {
  import: {
    async prepare(page, { round }) {
      const sounds = [0, 1, 2].map((n) => tone(900 + round * 30 + n, 0.5))
      await pick(
        page,
        'Add files',
        sounds.map((samples, n) => wavFile(`New ${round}${n}`, samples)),
      )
      await button(page, 'Import').waitFor()
    },
    press: (page) => button(page, 'Import').click(),
    told: (page) => button(page, 'Done').waitFor(),
    judge({ before, after, told }) {
      expect(after.players).toEqual(expect.arrayContaining(before.players))
      if (told) expect(after.players).toHaveLength(before.players.length + 3)
    },
  },
  reorder: {
    async prepare(page, { before }) {
      const [first, second] = namesInOrder(before).map((name) => button(page, `Play ${name}`))
      const [from, to] = [await first.boundingBox(), await second.boundingBox()]
      await page.mouse.move(from.x + 20, from.y + 20)
      await page.mouse.down()
      await delay(700)
      await page.mouse.move(to.x + 20, to.y + 20, { steps: 6 })
    },
    press: (page) => page.mouse.up(),
    judge({ before, after }) {
      const [first, second, ...rest] = namesInOrder(before)
      expect([namesInOrder(before), [second, first, ...rest]]).toContainEqual(namesInOrder(after))
      expect(new Set(after.players.map(({ position }) => position)).size).toBe(12)
    },
  },
  delete: {
    async prepare(page, { before }) {
      await button(page, `Edit ${namesInOrder(before)[0]}`).click()
      await button(page, 'Delete').click()
    },
    press: (page) => button(page.getByRole('dialog'), 'Delete').click(),
    async told(page, { before }) {
      await button(page, 'Add player').waitFor()
      await button(page, `Edit ${namesInOrder(before)[0]}`).waitFor({ state: 'detached' })
    },
    judge({ before, after, told }) {
      const all = namesInOrder(before)
      expect(told ? [all.slice(1)] : [all, all.slice(1)]).toContainEqual(namesInOrder(after))
      expect(after.audio_files).toHaveLength(after.players.length)
    },
  },
  recording: {
    async prepare(page, { round }) {
      if (round === 0) await button(page, 'Start Session').click()
      await button(page, round === 0 ? 'Start' : 'Resume').click()
      await button(page, 'End Session').waitFor()
    },
    press: (page) => button(page, 'Play Sound 0').click(),
    told: (page, { before }) =>
      page.getByLabel(new RegExp(`^Recording, .*, ${before.play_events.length + 1} `)).waitFor(),
    judge({ before, after, told }) {
      expect(after.sessions).toMatchObject([{ playCount: after.play_events.length }])
      expect(after.play_events).toEqual(expect.arrayContaining(before.play_events))
      if (told) expect(after.play_events).toHaveLength(before.play_events.length + 1)
    },
  },
  restore: {
    path: '/settings',
    async prepare(page, { round }) {
      await pick(page, 'Restore from a backup', freshBackup(round))
      await button(page, 'Restore').waitFor()
    },
    press: (page) => button(page, 'Restore').click(),
    told: (page) => page.getByText('The backup was restored.').waitFor(),
    judge({ before, after, told }) {
      if (!told && after.boards.length === before.boards.length) expect(after).toEqual(before)
      else expect(after.play_events).toHaveLength(before.play_events.length + 3)
    },
  },
}

/** Launches the app on what a kill left, and checks what is stored once it has tidied up. */
async function recovered(page) {
  let rows
  await expect(async () => {
    await page.goto('/')
    await page.getByText('Crypt Campaign').first().waitFor()
    await delay(150)
    const { database, audio } = await readStorage(page)
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok')
    expect(database.pragma('foreign_key_check')).toEqual([])
    rows = keptRows(database)
    expect(audio).toEqual(rows.audio_files.map(({ localUri }) => localUri).sort())
    const used = new Set([...rows.players, ...rows.tracks].map((row) => row.audioFileId))
    expect(rows.audio_files.filter(({ id, keep }) => !keep && !used.has(id))).toEqual([])
  }).toPass({ timeout: 40_000, intervals: [0] })
  return rows
}

for (const [name, activity] of Object.entries(ACTIVITIES)) {
  test(`ten kills during ${name} lose nothing and leave no stray file`, async ({ baseURL }) => {
    test.setTimeout(400_000)
    const random = seededRandom(hashOf(name))
    const profile = test.info().outputPath('profile')
    const world = createWorld()
    const board = world.board()
    for (let n = 0; n < 12; n++) {
      world.player(board, world.file(`Sound ${n}`, tone(200 + n * 20, 0.1), { waveform: '' }))
    }
    let browser = await startBrowser(profile, baseURL)
    try {
      await seed(browser.page, world)
      await tab(browser.page, 'Boards').waitFor()
      let before = keptRows(world.database)
      for (let round = 0; round < 10; round++) {
        const { page } = browser
        await page.goto(activity.path ?? `/board/${board.id}`)
        if (name === 'import') {
          // The report of the import that the last kill cut off.
          const report = page.getByRole('dialog')
          await page.addLocatorHandler(button(report, 'Done'), (done) => done.click(), { times: 1 })
        }
        await activity.prepare(page, { round, before })
        if (name === 'import')
          await page.removeLocatorHandler(button(page.getByRole('dialog'), 'Done'))

        // A commit writes two pages or more, so the second write is always inside one.
        const frozen = round % 2 === 0 ? await freezeMidCommit(page, 2) : null
        let told = false
        activity
          .press(page)
          .then(() => activity.told?.(page, { before }).then(() => (told = true), String), String)
        await (frozen ? frozen.reached : delay(100 + random() * 700))
        const wasTold = told
        await browser.kill()
        frozen?.close()

        browser = await startBrowser(profile, baseURL)
        const after = await recovered(browser.page)
        activity.judge({ before, after, told: wasTold })
        before = after
      }
    } finally {
      await browser.kill()
    }
  })
}
