// The menu of an open board.
import { router } from 'expo-router'
import { addToBoard } from '@/library/adding'
import { askToSaveScene } from '@/scenes/sceneActions'
import { showMenu } from '@/ui/ask'
import { leaveFor } from '@/ui/Page'
import { boardMenuEntries, type NamedBoard } from './boardActions'
import { select } from './selection'

export const showBoardMenu = (board: NamedBoard, hasTiles: boolean) =>
  showMenu({ overline: 'Soundboard', title: board.name }, [
    {
      label: 'Add a folder',
      glyph: 'create-new-folder',
      run: () => addToBoard(board.id, 'folder'),
    },
    {
      label: 'Add from Library',
      glyph: 'library-music',
      run: () => addToBoard(board.id, 'library'),
    },
    hasTiles && { label: 'Select players', glyph: 'checklist', run: () => select([]) },
    { label: 'Save scene', glyph: 'bookmark-add', run: () => askToSaveScene(board.id) },
    { label: 'Sound Types', glyph: 'palette', run: () => router.push(`/board/${board.id}/types`) },
    {
      label: 'Session history',
      glyph: 'history',
      run: () => router.push(`/board/${board.id}/sessions`),
    },
    ...boardMenuEntries(board, () => leaveFor('/')),
  ])
