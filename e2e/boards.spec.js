// Making and arranging boards, tiles and types.
import { tone, wavFile } from '../test/sound/make'
import {
  addPlayer,
  button,
  faceOf,
  createBoard,
  pick,
  radio,
  slider,
  tab,
  textField,
  tileBorder,
  tileOrder,
  toggle,
} from './support/app'
import { createWorld, readStorage, seed } from './support/seed'
import { expect, test } from './support/test'

/** Opens a board of tiles named "Tile 1" and up; every other one is Ambient. */
async function openTiles(page, count) {
  const world = createWorld()
  const board = world.board()
  const file = world.file('Tone', tone(440, 0.5))
  for (let n = 1; n <= count; n++) {
    world.player(board, file, { name: `Tile ${n}`, type: n % 2 ? 'SFX' : 'Ambient', loop: true })
  }
  world.board('Sea Voyage')
  await seed(page, world, `/board/${board.id}`)
  await expect(button(page, 'Play Tile 1')).toBeVisible()
}

const numbers = async (page) => (await tileOrder(page)).map((name) => Number(name.slice(5)))

async function centreOf(locator) {
  await locator.hover({ trial: true })
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Waits for the copy of the tile that shows once it has been lifted. */
const lifted = (page, name) => expect(page.getByText(name, { exact: true })).toHaveCount(2)

async function finger(page) {
  const session = await page.context().newCDPSession(page)
  return (type, point) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] })
}

test('acceptance check 1: a first board appears, with the three built-in types', async ({
  page,
}) => {
  await page.goto('/')
  await button(page, 'Create your first soundboard').click()
  await button(page, 'Create').click()
  await expect(page.getByRole('alert')).toHaveText('Enter a name.')
  await textField(page, 'Name').fill('Crypt Campaign')
  await button(page, 'Create').click()
  await button(page, 'Open Crypt Campaign').click()
  await expect(page.getByRole('radio')).toHaveText(['All', 'Ambient', 'SFX', 'Music'])
})

test('acceptance check 3: a dragged tile swaps with animation, and stays after a restart', async ({
  page,
}) => {
  await openTiles(page, 4)
  const [from, to] = [
    await centreOf(button(page, 'Play Tile 4')),
    await centreOf(button(page, 'Play Tile 1')),
  ]
  await button(page, 'Play Tile 1').evaluate((tile) =>
    document.addEventListener('transitionrun', ({ target, propertyName }) => {
      if (propertyName === 'transform' && target !== tile && target.contains(tile))
        window.glided = true
    }),
  )

  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await lifted(page, 'Tile 4')
  await page.mouse.move(to.x, to.y, { steps: 8 })
  await expect.poll(() => numbers(page)).toEqual([4, 1, 2, 3])
  await page.mouse.up()
  await expect(page.getByText('Tile 4', { exact: true })).toHaveCount(1)

  expect(await page.evaluate(() => window.glided)).toBe(true)
  await expect(page.getByText('Nothing playing')).toBeVisible()
  await page.reload()
  await expect.poll(() => numbers(page)).toEqual([4, 1, 2, 3])
})

test.describe('by touch', () => {
  test.use({ hasTouch: true })

  test('a tile held at the edge scrolls the board; no scroll, drag or slide fires a sound', async ({
    page,
  }) => {
    await openTiles(page, 30)
    const touch = await finger(page)
    const sweep = async (from, to) => {
      for (let step = 1; step <= 8; step++) {
        await touch('touchMove', {
          x: from.x + ((to.x - from.x) * step) / 8,
          y: from.y + ((to.y - from.y) * step) / 8,
        })
      }
    }

    const knob = await centreOf(slider(page, 'Tile 2 volume'))
    await touch('touchStart', knob)
    await sweep(knob, { ...knob, x: knob.x - 120 })
    await touch('touchEnd')
    await expect(slider(page, 'Tile 2 volume')).toHaveAttribute('aria-valuenow', '0')

    const start = await centreOf(button(page, 'Play Tile 1'))
    await touch('touchStart', start)
    await lifted(page, 'Tile 1')
    await sweep(start, { x: 290, y: 730 })
    await expect.poll(async () => (await numbers(page)).at(-1)).toBe(1)
    await expect(button(page, 'Play Tile 30')).toBeInViewport({ ratio: 1 })
    await touch('touchEnd')
    await expect(page.getByText('Tile 1', { exact: true })).toHaveCount(1)
    expect((await numbers(page)).slice(-3)).toEqual([29, 30, 1])

    const rail = await centreOf(slider(page, 'Tile 26 volume'))
    await touch('touchStart', rail)
    await sweep(rail, { ...rail, y: rail.y + 90 })
    await touch('touchEnd')
    await expect(page.getByText('Nothing playing')).toBeVisible()
    const { database } = await readStorage(page)
    expect(database.prepare('SELECT name FROM players WHERE volume != 80').pluck().all()).toEqual([
      'Tile 2',
    ])
  })
})

test('a phone on its side shows two rows of tiles, and follows one moved by keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 })
  await openTiles(page, 40)
  await expect(slider(page, 'Tile 8 volume')).toBeInViewport({ ratio: 1 })

  await button(page, 'Play Tile 1').focus()
  for (let row = 1; row <= 8; row++) {
    await page.keyboard.press('Alt+ArrowDown')
    const before = (order) => order[order.indexOf(1) - 1]
    await expect.poll(async () => before(await numbers(page))).toBe(4 * row + 1)
  }
  await expect(button(page, 'Play Tile 1')).toBeFocused()
  await expect(button(page, 'Play Tile 1')).toBeInViewport()
})

test('a keyboard moves tiles within a filter, and hidden tiles keep their slots', async ({
  page,
}) => {
  await openTiles(page, 6)
  await radio(page, 'Ambient').click()
  await expect.poll(() => numbers(page)).toEqual([2, 4, 6])
  await button(page, 'Play Tile 6').press('Alt+ArrowUp')
  await expect.poll(() => numbers(page)).toEqual([6, 2, 4])
  await expect(button(page, 'Play Tile 6')).toBeFocused()
  await radio(page, 'All').click()
  await expect.poll(() => numbers(page)).toEqual([1, 6, 3, 2, 5, 4])

  await button(page, 'Search').click()
  await textField(page, 'Search this board').pressSequentially('tile 5')
  await expect.poll(() => numbers(page)).toEqual([5])
  await expect(page.getByText('Nothing playing')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Search')).toBeFocused()
})

test('acceptance check 5: a custom type colours its tile, and its name is unique', async ({
  page,
}) => {
  await openTiles(page, 1)
  await button(page, 'Edit types').click()
  await button(page, 'Add type').click()
  await textField(page, 'Name').fill('Weather')
  await radio(page, 'Teal').click()
  await button(page, 'Save').click()
  await expect(button(page, 'Edit Weather')).toBeVisible()

  await button(page, 'Add type').click()
  await textField(page, 'Name').fill('weather')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('“Weather” already exists')
  await page.keyboard.press('Escape')

  await button(page, 'Back').click()
  await button(page, 'Edit Tile 1').click()
  await radio(page, 'Weather').click()
  await button(page, 'Save').click()
  await expect(tileBorder(page, 'Tile 1')).toHaveCSS('border-top-color', 'rgb(46, 196, 182)')

  await button(page, 'Edit types').click()
  await button(page, 'Edit SFX').click()
  await expect(button(page, 'Save')).toBeVisible()
  await expect(button(page, 'Delete')).toHaveCount(0)
  await page.keyboard.press('Escape')
  await button(page, 'Edit Weather').click()
  await button(page, 'Delete').click()
  await expect(page.getByText('1 player will move to “Untyped”')).toBeVisible()
  await button(page, 'Delete').click()
  await button(page, 'Back').click()
  await expect(faceOf(button(page, 'Play Tile 1'))).toContainText('Untyped')
})

test('the editor names a player after its file, keeps a typed name, and asks before discarding', async ({
  page,
}) => {
  await createBoard(page)
  await button(page, 'Add player').click()
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', 'Choose an audio file.'])
  await pick(page, 'Choose file', wavFile('01 - Heavy_rain', tone(300, 0.2)))
  await expect(textField(page, 'Name')).toHaveValue('Heavy rain')
  await pick(page, 'Choose file', wavFile('drizzle', tone(400, 0.2)))
  await toggle(page, 'Loop').press('Space')
  await slider(page, 'Volume').press('End')
  await slider(page, 'Fade out').press('ArrowRight')
  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()
  await button(page, 'Save').click()
  await expect(button(page, 'Play Heavy rain')).toBeVisible()

  await page.reload()
  await expect(button(page, 'Play Heavy rain')).toBeVisible()
  const { database } = await readStorage(page)
  const stored =
    'SELECT volume, loop, fadeOutMs, displayName FROM players JOIN audio_files f ON f.id = audioFileId'
  expect(database.prepare(stored).all()).toEqual([
    { volume: 100, loop: 1, fadeOutMs: 500, displayName: 'drizzle' },
  ])
})

test('selected tiles are retyped, copied to another board and deleted', async ({ page }) => {
  await openTiles(page, 3)
  const choose = async (names, action, answer) => {
    await button(page, 'Board menu').click()
    await button(page, 'Select players').click()
    for (const name of names) await page.getByRole('checkbox', { name }).click()
    await button(page, action).click()
    await button(page, answer).click()
  }
  await choose(['Tile 1', 'Tile 2'], 'Change type', 'Music')
  await expect(faceOf(button(page, 'Play Tile 2'))).toContainText('Music')
  await choose(['Tile 2', 'Tile 3'], 'Copy to board', 'Sea Voyage')
  await choose(['Tile 1', 'Tile 3'], 'Delete selected', 'Delete')
  await expect.poll(() => numbers(page)).toEqual([2])

  await button(page, 'Back').click()
  await button(page, 'Open Sea Voyage').click()
  await expect.poll(() => numbers(page)).toEqual([2, 3])
})

test('a board is renamed, duplicated and deleted, and its audio goes with the last copy', async ({
  page,
}) => {
  await createBoard(page, 'First')
  await addPlayer(page, 'Bell', wavFile('bell', tone(500, 0.2)))
  await button(page, 'Back').click()
  const choose = async (board, action) => {
    await button(page, `Options for ${board}`).click()
    await button(page, action).click()
  }
  await choose('First', 'Rename')
  await textField(page, 'Name').fill('<b>Crypt</b>')
  await textField(page, 'Name').press('Enter')
  await choose('<b>Crypt</b>', 'Duplicate')
  await expect(faceOf(button(page, 'Open <b>Crypt</b> copy'))).toContainText('1 player')

  for (const board of ['<b>Crypt</b>', '<b>Crypt</b> copy']) {
    await choose(board, 'Delete')
    await expect(page.getByRole('dialog').getByText(/audio file/)).toHaveCount(
      board.endsWith('copy') ? 1 : 0,
    )
    await button(page, 'Delete').click()
    await expect(button(page, `Open ${board}`)).toHaveCount(0)
  }
  await expect
    .poll(() =>
      page.evaluate(
        async () =>
          (
            await Array.fromAsync(
              (await (await navigator.storage.getDirectory()).getDirectoryHandle('audio')).keys(),
            )
          ).length,
      ),
    )
    .toBe(0)
})

test('the theme is remembered, and an unknown address leads home', async ({ page }) => {
  await page.goto('/settings')
  await radio(page, 'Light').click()
  await tab(page, 'Boards').click()
  await createBoard(page)
  await page.goto('/board/none')
  await expect(page.getByRole('heading', { name: 'No such board' })).toHaveCSS(
    'color',
    'rgb(27, 25, 22)',
  )
  await button(page, 'Go to Boards').click()
  await expect(button(page, 'Open Crypt Campaign')).toBeVisible()
})

test('giving a player another file asks before the old one is deleted', async ({ page }) => {
  await openTiles(page, 1)
  await button(page, 'Edit Tile 1').click()
  await pick(page, 'Choose file', wavFile('bell', tone(500, 0.2)))
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toContainText('1 audio file')
  await button(page, 'Replace').click()
  await expect(faceOf(button(page, 'Play Tile 1'))).toContainText('0.2 s')
})
