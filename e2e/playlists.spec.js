// Making and arranging playlists.
import { tone, wavFile } from '../test/sound/make'
import { button, createBoard, faceOf, pick, slider, textField } from './support/app'
import { createWorld, readStorage, seed } from './support/seed'
import { expect, test } from './support/test'

const rows = (page) => page.getByRole('button', { name: /^Play track / })
const expectTracks = (page, names) =>
  expect(faceOf(rows(page))).toHaveText(names.map((name) => new RegExp(name)))

async function openTavern(page, names, change) {
  const world = createWorld()
  const board = world.board()
  const files = names.map((name, n) => world.file(name, tone(300 + 50 * n, 15)))
  const playlist = world.playlist(board, 'Tavern', files, { crossfadeMs: 0 })
  change?.(world, files)
  await seed(page, world, `/playlist/${playlist.id}`)
  return files
}

async function choose(page, opener, entry) {
  await button(page, opener).click()
  await button(page, entry).click()
}

test('a new playlist takes files and keeps its settings', async ({ page }) => {
  await createBoard(page)
  await button(page, 'New playlist').click()
  await textField(page, 'Name').fill('Tavern')
  await button(page, 'Create').click()
  await pick(page, 'Add tracks', [wavFile('Jig', tone(440, 1)), wavFile('Reel', tone(660, 1))])
  await expectTracks(page, ['Jig', 'Reel'])

  await button(page, 'Shuffle').click()
  await button(page, 'Repeat').click()
  await slider(page, 'Crossfade').press('End')
  await button(page, 'Edit track Reel').click()
  await slider(page, 'Trim').press('ArrowLeft')
  await page.keyboard.press('Escape')
  await choose(page, 'Playlist options', 'Rename')
  await textField(page, 'Name').fill('Inn')
  await button(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'Inn', level: 1 })).toBeVisible()

  await page.reload()
  await expect(button(page, 'Shuffle')).toHaveAttribute('aria-pressed', 'true')
  await expect(button(page, 'Repeat')).toHaveAccessibleDescription('One')
  await expect(slider(page, 'Crossfade')).toHaveAttribute('aria-valuetext', '10 s')
  await expect(button(page, 'Play track Reel')).toHaveAccessibleDescription(/−1 dB/)
})

test('a drag reorders without playing, and a tap jumps', async ({ page }) => {
  await openTavern(page, ['Air', 'Jig', 'Reel'])
  await button(page, 'Play track Reel').hover()
  await page.mouse.down()
  await expect(page.getByText('Reel', { exact: true })).toHaveCount(2)
  const { x, y, width, height } = await button(page, 'Play track Air').boundingBox()
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 })
  await page.mouse.up()
  await expectTracks(page, ['Reel', 'Air', 'Jig'])
  await expect(button(page, 'Play')).toBeVisible()

  await button(page, 'Play track Air').click()
  await button(page, 'Next').click()
  await button(page, 'Pause').click()
  await expect(button(page, 'Play track Jig')).toHaveAttribute('aria-current', 'true')
  await slider(page, 'Position').click()
  await expect(slider(page, 'Position')).toHaveAttribute('aria-valuetext', '0:07 of 0:15')
})

test('Undo keeps a removed track’s file, which otherwise goes with its last playlist', async ({
  page,
}) => {
  const files = await openTavern(page, ['Air', 'Jig', 'Reel'])
  await choose(page, 'Edit track Jig', 'Remove')
  await button(page, 'Undo').click()
  await expectTracks(page, ['Air', 'Jig', 'Reel'])
  await page.clock.install()
  await choose(page, 'Edit track Reel', 'Remove')
  await expectTracks(page, ['Air', 'Jig'])

  await choose(page, 'Playlist options', 'Duplicate')
  await expect(button(page, 'Open')).toBeVisible()
  await page.clock.fastForward(8000)
  await expect(button(page, 'Undo')).toHaveCount(0)
  await choose(page, 'Playlist options', 'Delete')
  await expect(page.getByText('Delete “Tavern”?')).toBeVisible()
  await button(page, 'Delete').click()
  await expect(button(page, 'Play playlist Tavern copy')).toHaveAccessibleDescription('2 tracks')
  await expect(button(page, 'Play playlist Tavern')).toHaveCount(0)
  const kept = files.slice(0, 2).map((file) => file.localUri)
  expect((await readStorage(page)).audio).toEqual(kept.sort())
})

test('a playlist takes the media keys, obeys them, and gives them back', async ({ page }) => {
  // No driver can press a media key, so this calls what the app has registered for each.
  await page.addInitScript(() => {
    window.mediaKeys = {}
    MediaSession.prototype.setActionHandler = (key, run) => (window.mediaKeys[key] = run)
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      return play.call((window.media = this))
    }
  })
  const pressKey = (key) => page.evaluate((name) => window.mediaKeys[name](), key)
  const shown = expect.poll(() =>
    page.evaluate(() => {
      const { metadata, playbackState } = navigator.mediaSession
      const { paused, duration } = window.media
      return [metadata.title, playbackState, paused, duration]
    }),
  )
  await openTavern(page, ['Air', 'Jig'])
  await button(page, 'Play').click()
  for (const [key, title, state] of [
    ['nexttrack', 'Jig', 'playing'],
    ['pause', 'Jig', 'paused'],
    ['play', 'Jig', 'playing'],
  ]) {
    await pressKey(key)
    await shown.toEqual([title, state, state === 'paused', 6])
  }
  await pressKey('stop')
  await shown.toEqual([expect.any(String), 'paused', true, NaN])
})

test('a missing track is skipped, and can be relinked', async ({ page }) => {
  await openTavern(page, ['Air', 'Jig'], (world, [air]) => world.audio.delete(air.localUri))
  await button(page, 'Play').click()
  await expect(button(page, 'Play track Jig')).toHaveAttribute('aria-current', 'true')
  await pick(page, 'Relink Air', wavFile('Air', tone(300, 15)))
  await expectTracks(page, ['Air', 'Jig'])
})
