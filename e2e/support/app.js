// Steps that many flows share, by the names that a screen reader would speak.
import { expect } from '@playwright/test'

const named = (role) => (page, name) => page.getByRole(role, { name, exact: true })
export const button = named('button')
export const radio = named('radio')
export const slider = named('slider')
export const textField = named('textbox')
export const toggle = named('switch')
export const tab = named('tab')

/** Creates a board from the Boards screen and opens it. */
export async function createBoard(page, name = 'Crypt Campaign') {
  if (page.url() === 'about:blank') await page.goto('/')
  await button(page, 'New soundboard').click()
  await textField(page, 'Name').fill(name)
  await button(page, 'Create').click()
  await button(page, `Open ${name}`).click()
  await expect(button(page, 'Add player')).toBeVisible()
}

/** Presses the button that opens the device's picker, and picks `files`. */
export async function pick(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, buttonName).click()
  await (await chooser).setFiles(files)
}

/** Adds one player to the open board through the Player Editor. */
export async function addPlayer(page, name, file, { type, loop } = {}) {
  await button(page, 'Add player').click()
  await textField(page, 'Name').fill(name)
  await pick(page, 'Choose file', file)
  if (type) await radio(page, type).click()
  if (loop) await toggle(page, 'Loop').click()
  await button(page, 'Save').click()
  await expect(button(page, 'Add player')).toBeVisible()
}

/** What a control with details shows: they lie beside its button, not in it. */
export const faceOf = (control) => control.locator('..')

/** The element that carries a tile's border. */
export const tileBorder = (page, name) => faceOf(button(page, `Play ${name}`)).locator('..')

/** The names of the mounted tiles, in the order they lie on screen. */
export const tileOrder = (page) =>
  page.getByRole('slider', { name: /(?<!^Master) volume$/ }).evaluateAll((sliders) =>
    sliders
      .map((each) => ({ name: each.ariaLabel.slice(0, -7), box: each.getBoundingClientRect() }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ name }) => name),
  )
