// A walk through every screen and sheet, on a world that has something in each.
import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { addNight } from '../../test/nights'
import { noise, wavFile } from '../../test/sound/make'
import { button, pick, radio, tab, textField } from './app'
import { connectTo, openSecondDevice, readHostDetails } from './remote'
import { createWorld, seed } from './seed'

function campaign(preferences) {
  const world = createWorld(preferences)
  const board = world.board()
  const file = (name, index) => world.file(name, noise(index, 2), { waveform: '4kzwqmhd9642' })
  const names = ['Rain', 'Iron portcullis grinding slowly upward', 'Lute song', 'Wolf howl']
  const [rain, gate, lute, lost] = names.map(file)
  const player = world.player(board, rain, { type: 'Ambient', loop: true })
  world.player(board, gate, { effectId: 'crypt' })
  world.player(board, lost, { type: null })
  world.player(board, lute, { type: 'Music' })
  world.audio.delete(lost.localUri)
  const playlist = world.playlist(board, 'Tavern', [lute, rain, lost])
  world.board('Neon Nights: a very long-running campaign')
  const night = addNight(world, board, { title: 'The Sunken Crypt' })
  return { world, board, player, playlist, night }
}

const topSheet = (page) => page.getByRole('dialog').last()

/** Calls `visit(page, name)` at each stop, and checks that focus enters a sheet and comes back. */
export async function tour({ page, browser, server, preferences, visit }) {
  const { world, board, player, playlist, night } = campaign(preferences)

  async function screen(name, path) {
    if (path) await page.goto(path)
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible()
    await visit(page, name)
  }
  async function sheet(name) {
    await expect(topSheet(page).locator(':focus'), name).toHaveCount(1)
    await visit(page, name)
  }
  /** Presses each button in turn, each of which opens a sheet, and then escapes from them all. */
  async function open(first, ...further) {
    const opener = page.getByRole('button', { name: first, exact: true }).first()
    await opener.click()
    await sheet(String(first))
    for (const name of further) {
      await button(topSheet(page), name).click()
      await sheet(name)
    }
    for (let left = await page.getByRole('dialog').count(); left > 0; left--) {
      await page.keyboard.press('Escape')
      await expect(page.getByRole('dialog')).toHaveCount(left - 1)
    }
    await expect.soft(opener, `focus after ${first}`).toBeFocused()
  }

  await screen('no boards', '/')
  await seed(page, world)
  await screen('Boards')
  await open('New soundboard')
  await open('Options for Crypt Campaign', 'Delete')

  await screen('Player Editor', `/board/${board.id}/player/${player.id}`)
  await open('From Library')
  await screen('Sound Types', `/board/${board.id}/types`)
  await open('Add type')
  await screen('Session history', `/board/${board.id}/sessions`)

  await screen('Playlist', `/playlist/${playlist.id}`)
  await open('Playlist options', 'Sound type')
  await open('Sort tracks')
  await open('Edit track Rain')

  await page.goto(`/recap/${night.id}`)
  await button(page, 'Save PNG').waitFor()
  await screen('Recap')
  await open('Edit session')
  await open(/^Tavern crowd, \d+ plays$/)

  await screen('Library', '/library')
  await open(/^Sort: /)
  await open('Storage')
  await open('Rain', 'Add to a board or playlist')
  await button(page, 'Select files').click()
  await screen('selecting files')
  await tab(page, 'Recaps').click()
  await screen('Recaps')
  await tab(page, 'Remote').click()
  await screen('Host')
  await tab(page, 'Join').click()
  await screen('Join')

  await tab(page, 'Settings').click()
  await screen('Settings')
  const coming = page.waitForEvent('download')
  await button(page, 'Back up everything').click()
  const buffer = readFileSync(await (await coming).path())
  await button(page, 'OK').click()

  await screen('Board', `/board/${board.id}`)
  const empty = { name: 'Empty.wav', mimeType: 'audio/wav', buffer: Buffer.alloc(0) }
  const hits = ['Gong', 'Wind loop'].map((name, at) => wavFile(name, noise(9 + at, 1)))
  await pick(page, 'Add files', [...hits, empty])
  await button(page, 'Import').waitFor()
  await sheet('import review')
  await button(page, 'Import').click()
  await button(page, 'Done').waitFor()
  await sheet('import report')
  await button(page, 'Done').click()

  await button(page, 'Start Session').click()
  await sheet('Session Start')
  await button(page, 'Start').click()
  await button(page, 'Play Rain').click()
  await button(page, 'Play playlist Tavern').click()
  await button(page, 'Effects').click()
  await radio(page, 'Tavern').click()
  await radio(page, 'One player').click()
  await sheet('Effects')
  await page.keyboard.press('Escape')
  await button(page, 'Mixer').click()
  await sheet('Mixer')
  await button(topSheet(page), 'Save as a scene').click()
  await textField(page, 'Name').fill('Night at the inn')
  await button(page, 'Save').click()
  await open('Edit scenes', 'Night at the inn')
  await open('End Session')
  await open('Board menu')
  await screen('Board in play')

  await button(page, 'Start Server').click()
  const host = await readHostDetails(page, server)
  await sheet('host details')
  await page.keyboard.press('Escape')
  const remote = await openSecondDevice(browser, server)
  await remote.emulateMedia({ reducedMotion: 'reduce' })
  await remote.setViewportSize(page.viewportSize())
  await connectTo(remote, host)
  await button(remote, 'Stop Rain').waitFor()
  await visit(remote, 'Remote Board')
  await remote.goto('/settings')
  await pick(remote, 'Restore from a backup', {
    name: 'a.zip',
    mimeType: 'application/zip',
    buffer,
  })
  await button(remote, 'Restore').waitFor()
  await visit(remote, 'backup review')
  await remote.close()

  await button(page, 'Board menu').click()
  await button(page, 'Select players').click()
  await screen('selecting players')
}
