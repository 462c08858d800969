import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { appendPlayers, builtInTypes, newBoard } from '@/boards/rows'
import { appendTracks, newPlaylist } from '@/playlists/rows'
import { audioFileRow } from '@test/rows'
import { sqliteDouble } from '@test/native/sqlite'
import { adjust, jot, openCatalog, readRows, save, saveFailed } from './catalog'
import { drop, inOrder, patch, put } from './changes'
import { inTurn } from './connection'
import { readCatalog } from './persist'
import { playersOf } from './select'

const settled = () => inTurn(async () => {}).then(() => inTurn(async () => {}))

async function furnishedBoard() {
  const file = audioFileRow()
  const board = newBoard(readRows(), "Robert'); DROP TABLE boards;--")
  const types = builtInTypes(board.id)
  await save([put('audioFiles', [file]), put('boards', [board]), put('soundTypes', types)])
  await save((catalog) => {
    const playlist = newPlaylist(catalog, board.id, 'Tavern')
    const drafts = types.map(({ id, name }) => ({ name, typeId: id, audioFileId: file.id }))
    return [
      appendPlayers(catalog, board.id, drafts),
      put('playlists', [playlist]),
      appendTracks(catalog, playlist.id, [file.id, file.id]),
    ]
  })
  return board
}

beforeEach(openCatalog)

test('the mirror equals the database after any run of edits, cascades included', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('boards', 'soundTypes', 'players', 'playlists'),
          fc.constantFrom('drop', 'patch', 'put', 'order'),
          fc.nat(),
        ),
      ),
      async (edits) => {
        await openCatalog()
        await furnishedBoard()
        await furnishedBoard()
        for (const [table, op, pick] of edits) {
          const rows = [...readRows()[table].values()]
          const row = rows[pick % rows.length]
          if (!row) continue
          const name = `name ${pick}`
          const change = {
            drop: drop(table, row.id),
            patch: patch(table, row.id, { name }),
            put: put(table, [{ ...row, name }]),
            order: inOrder('players', [...readRows().players.values()].slice(pick % 4).reverse()),
          }[op]
          expect(await save([change])).toBe(true)
        }
        expect(readRows()).toEqual(await inTurn(readCatalog))
      },
    ),
    { seed: 1, numRuns: 40 },
  ))

test('any text, level and switch comes back as it was stored', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary' }), { seed: 1, numRuns: 200 })
  const files = [...texts, '', 'null', '[1, {"a": 2}]', '\\"\u0000\n'].map((displayName, at) =>
    audioFileRow({
      displayName,
      hash: `hash ${at}`,
      levelDb: -Infinity,
      peakDb: -23.25,
      keep: at % 2 === 0,
    }),
  )
  await save([put('audioFiles', files)])
  const { audioFiles } = await inTurn(readCatalog)
  expect(files.map(({ id }) => audioFiles.get(id))).toEqual(files)
})

test('a plan that fails part-way stores nothing and is reported', async () => {
  const board = await furnishedBoard()
  const before = readRows()
  const failures = []
  const stop = saveFailed.listen((error) => failures.push(error))
  const stillUsed = drop('audioFiles', [...before.audioFiles.keys()])

  expect(await save([patch('boards', board.id, { name: 'Renamed' }), stillUsed])).toBe(false)

  stop()
  expect(failures).toHaveLength(1)
  expect(readRows()).toEqual(before)
  expect(await inTurn(readCatalog)).toEqual(before)
})

test('a file in use cannot be dropped, at the first launch or a later one', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'catalog-'))
  sqliteDouble.path = join(folder, 'soundboard.db')
  try {
    for (const launches of [1, 2]) {
      await openCatalog()
      await furnishedBoard()
      expect(readRows().boards.size).toBe(launches)
      expect(await save([drop('audioFiles', [...readRows().audioFiles.keys()])])).toBe(false)
    }
  } finally {
    sqliteDouble.path = ':memory:'
    rmSync(folder, { recursive: true })
  }
})

test('a burst of adjustments shows at once and stores the last', async () => {
  const board = await furnishedBoard()
  const [player] = playersOf(readRows(), board.id)
  for (let volume = 0; volume <= 60; volume++) adjust('players', player.id, { volume })
  expect(readRows().players.get(player.id).volume).toBe(60)
  await settled()
  expect((await inTurn(readCatalog)).players.get(player.id).volume).toBe(60)
})

test('an adjustment that cannot be stored goes back to the stored value', async () => {
  const board = await furnishedBoard()
  const [player] = playersOf(readRows(), board.id)
  sqliteDouble.connection.pragma('query_only = ON')
  adjust('players', player.id, { volume: 5 })
  await settled()
  expect(readRows().players.get(player.id).volume).toBe(80)
})

test('only what the user asked for is reported when it cannot be stored', async () => {
  const board = await furnishedBoard()
  const report = jest.fn()
  const stop = saveFailed.listen(report)
  sqliteDouble.connection.pragma('query_only = ON')
  jot('boards', board.id, { lastUsedAt: 1 })
  await settled()
  expect(report).toHaveBeenCalledTimes(0)
  adjust('boards', board.id, { boardEffectMix: 1 })
  await settled()
  stop()
  expect(report).toHaveBeenCalledTimes(1)
})
