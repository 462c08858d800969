// Creating, renaming, duplicating and deleting boards, each with its question.
import { exportBoard } from '@/backup/exporting'
import { readRows, save } from '@/db/catalog'
import { drop, patch, put } from '@/db/changes'
import { NAME_LIMITS } from '@/db/defaults'
import { playersOf, playlistsOf, tracksOf } from '@/db/select'
import type { Soundboard } from '@/db/tables'
import { countText } from '@/lib/wording'
import { filesFreedBy, freedText, releaseFiles } from '@/library/release'
import { recordingOf } from '@/sessions/select'
import { askName, confirmLoss, type MenuEntry } from '@/ui/ask'
import { notify, notifyProblem } from '@/ui/notices'
import { copyOfBoard } from './copies'
import { builtInTypes, newBoard } from './rows'

export type NamedBoard = Pick<Soundboard, 'id' | 'name'>

export const askForNewBoard = () =>
  askName({
    overline: 'One for each campaign',
    title: 'Name your soundboard',
    placeholder: 'Crypt Campaign',
    action: 'Create',
    limit: NAME_LIMITS.board,
    submit: (name) =>
      save((catalog) => {
        const board = newBoard(catalog, name)
        return [put('boards', [board]), put('soundTypes', builtInTypes(board.id))]
      }),
  })

const renameBoard = ({ id, name: initial }: NamedBoard) =>
  askName({
    title: 'Rename soundboard',
    action: 'Save',
    initial,
    limit: NAME_LIMITS.board,
    submit: (name) => save([patch('boards', id, { name })]),
  })

async function duplicateBoard({ id, name }: NamedBoard) {
  if (await save((catalog) => copyOfBoard(catalog, id))) notify(`Duplicated “${name}”.`)
}

async function deleteBoard({ id, name }: NamedBoard, leave?: () => void) {
  const catalog = readRows()
  const sessions = [...catalog.sessions.values()].filter(({ boardId }) => boardId === id)
  if (recordingOf(catalog)?.boardId === id) {
    return notifyProblem('A session is being recorded on this board. End it first.')
  }
  const playerIds = playersOf(catalog, id).map((player) => player.id)
  const playlists = playlistsOf(catalog, id)
  const trackIds = playlists.flatMap((list) => tracksOf(catalog, list.id).map((track) => track.id))
  const files = filesFreedBy(catalog, { playerIds, trackIds })
  const message =
    `It has ${countText(playerIds.length, 'player')}, ${countText(playlists.length, 'playlist')} ` +
    `and ${countText(sessions.length, 'recap')}, which go with it. ${freedText(files)}`

  if (!(await confirmLoss(`Delete “${name}”?`, message))) return
  leave?.()
  if (await save([drop('boards', id)])) await releaseFiles(files.map((file) => file.id))
}

/** What both the list and an open board offer. `leave` runs just before it is deleted. */
export const boardMenuEntries = (board: NamedBoard, leave?: () => void): MenuEntry[] => [
  { label: 'Rename', glyph: 'edit', run: () => renameBoard(board) },
  { label: 'Duplicate', glyph: 'content-copy', run: () => duplicateBoard(board) },
  { label: 'Export board', glyph: 'archive', run: () => exportBoard(board.id) },
  { label: 'Delete', glyph: 'delete-outline', danger: true, run: () => deleteBoard(board, leave) },
]
