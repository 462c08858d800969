// Saving, renaming, overwriting and deleting scenes.
import { randomUUID } from 'expo-crypto'
import { readRows, save } from '@/db/catalog'
import { drop, patch, put } from '@/db/changes'
import { NAME_LIMITS } from '@/db/defaults'
import type { SceneMix } from '@/db/schema/boards'
import { positionAfter, scenesOf } from '@/db/select'
import type { Catalog, Scene } from '@/db/tables'
import { roomName } from '@/effects/presets'
import { useLive } from '@/playback/live'
import { askName, showMenu } from '@/ui/ask'
import { notify } from '@/ui/notices'
import { mixNow } from './mix'

function mixOn(boardId: string) {
  const board = readRows().boards.get(boardId)
  return board && mixNow(readRows(), useLive.getState(), board)
}

function contentsText(catalog: Catalog, { loops, playlist, effectId }: SceneMix) {
  const names = [
    playlist && catalog.playlists.get(playlist.playlistId)?.name,
    ...loops.map(({ playerId }) => catalog.players.get(playerId)?.name),
  ].filter(Boolean)
  const room = roomName(effectId)
  return `${names.join(', ') || 'Silence'}${room ? ` · ${room}` : ''}`
}

export function askToSaveScene(boardId: string) {
  const mix = mixOn(boardId)
  if (!mix) return
  askName({
    overline: contentsText(readRows(), mix),
    title: 'Save what is playing as a scene',
    placeholder: 'Night at the inn',
    action: 'Save',
    limit: NAME_LIMITS.scene,
    submit: (name) =>
      save((catalog) => {
        const position = positionAfter(scenesOf(catalog, boardId))
        return [put('scenes', [{ id: randomUUID(), boardId, name, position, mix }])]
      }),
  })
}

const undoTo = (scene: Scene) => ({ label: 'Undo', run: () => save([put('scenes', [scene])]) })

async function overwrite(scene: Scene) {
  const mix = mixOn(scene.boardId)
  if (mix && (await save([patch('scenes', scene.id, { mix })]))) {
    notify(`“${scene.name}” now holds what is playing.`, undoTo(scene))
  }
}

async function remove(scene: Scene) {
  if (await save([drop('scenes', scene.id)])) notify(`Deleted “${scene.name}”.`, undoTo(scene))
}

const rename = (scene: Scene) =>
  askName({
    title: 'Rename scene',
    action: 'Save',
    initial: scene.name,
    limit: NAME_LIMITS.scene,
    submit: (name) => save([patch('scenes', scene.id, { name })]),
  })

export const showSceneMenu = (scene: Scene) =>
  showMenu({ overline: 'Scene', title: scene.name }, [
    { label: 'Replace with what is playing', glyph: 'sync', run: () => overwrite(scene) },
    { label: 'Rename', glyph: 'edit', run: () => rename(scene) },
    { label: 'Delete', glyph: 'delete-outline', danger: true, run: () => remove(scene) },
  ])

export const showScenes = (boardId: string) =>
  showMenu({ title: 'Scenes' }, [
    { label: 'Save scene', glyph: 'bookmark-add', run: () => askToSaveScene(boardId) },
    ...scenesOf(readRows(), boardId).map((scene) => ({
      label: scene.name,
      detail: contentsText(readRows(), scene.mix),
      glyph: 'bookmark-border' as const,
      run: () => showSceneMenu(scene),
    })),
  ])
