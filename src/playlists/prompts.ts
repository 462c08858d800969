// The questions, menus and toasts around edits of a playlist.
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { showTypeMenu } from '@/boards/typeMenu'
import { readRows, save } from '@/db/catalog'
import { drop, patch, put } from '@/db/changes'
import { NAME_LIMITS } from '@/db/defaults'
import { playlistsOf, tracksOf, typeOf } from '@/db/select'
import type { Playlist } from '@/db/tables'
import { addToPlaylist } from '@/library/adding'
import { filesFreedBy, freedText, releaseFiles } from '@/library/release'
import { UNTYPED } from '@/lib/colors'
import { countText } from '@/lib/wording'
import { askName, confirmLoss, showMenu } from '@/ui/ask'
import { notify } from '@/ui/notices'
import { leaveFor } from '@/ui/Page'
import {
  copyPlaylist,
  movePlaylist,
  orderLike,
  renamePlaylist,
  sortTracks,
  TRACK_ORDERS,
  type TrackOrder,
} from './edits'
import { newPlaylist } from './rows'

export const openPlaylist = (playlistId: string) => router.navigate(`/playlist/${playlistId}`)

export const askNewPlaylist = (boardId: string) =>
  askName({
    title: 'New playlist',
    action: 'Create',
    placeholder: 'Tavern, Combat, Travel…',
    limit: NAME_LIMITS.playlist,
    async submit(name) {
      const playlist = newPlaylist(readRows(), boardId, name)
      const stored = await save([put('playlists', [playlist])])
      if (stored) openPlaylist(playlist.id)
      return stored
    },
  })

const askRename = ({ id, name }: Playlist) =>
  askName({
    title: 'Rename playlist',
    action: 'Save',
    initial: name,
    limit: NAME_LIMITS.playlist,
    submit: (typed) => renamePlaylist(id, typed),
  })

async function duplicate({ id, name }: Playlist) {
  const copyId = randomUUID()
  if (!(await copyPlaylist(id, copyId))) return
  notify(`Duplicated “${name}”`, {
    label: 'Open',
    run: () => router.replace(`/playlist/${copyId}`),
  })
}

async function askDelete({ id, name, boardId }: Playlist) {
  const tracks = tracksOf(readRows(), id)
  const freed = filesFreedBy(readRows(), { trackIds: tracks.map((track) => track.id) })
  const message = `It holds ${countText(tracks.length, 'track')}. ${freedText(freed)}`.trim()
  if (!(await confirmLoss(`Delete “${name}”?`, message))) return
  leaveFor(`/board/${boardId}`)
  if (await save([drop('playlists', id)])) await releaseFiles(freed.map((file) => file.id))
}

export function showSortMenu({ id, name }: Playlist) {
  const sortBy = (order: TrackOrder, done: string) => async () => {
    const before = orderLike(tracksOf(readRows(), id))
    if (!(await sortTracks(id, order))) return
    notify(done, { label: 'Undo', run: () => sortTracks(id, before) })
  }
  showMenu({ overline: name, title: 'Sort tracks' }, [
    { label: 'By name', glyph: 'sort-by-alpha', run: sortBy(TRACK_ORDERS.name, 'Sorted by name') },
    {
      label: 'By file name',
      detail: 'Follows an album’s track numbers',
      glyph: 'format-list-numbered',
      run: sortBy(TRACK_ORDERS.fileName, 'Sorted by file name'),
    },
    {
      label: 'Shortest first',
      glyph: 'schedule',
      run: sortBy(TRACK_ORDERS.length, 'Sorted by length'),
    },
    {
      label: 'Reverse the order',
      glyph: 'swap-vert',
      run: sortBy(TRACK_ORDERS.reverse, 'Order reversed'),
    },
  ])
}

export function showPlaylistMenu(playlist: Playlist) {
  const { id, name, boardId, typeId } = playlist
  const isFirst = playlistsOf(readRows(), boardId)[0]?.id === id
  const moveFirst = async () => {
    if (await movePlaylist(id, 0)) notify(`“${name}” is now first on its board`)
  }
  showMenu({ overline: 'Playlist', title: name }, [
    { label: 'Add from Library', glyph: 'library-music', run: () => addToPlaylist(id, 'library') },
    { label: 'Add a folder', glyph: 'folder-open', run: () => addToPlaylist(id, 'folder') },
    {
      label: 'Sound type',
      detail: (typeOf(readRows(), playlist) ?? UNTYPED).name,
      glyph: 'label-outline',
      run: () =>
        showTypeMenu({ overline: name, boardId, typeId }, (type) =>
          save([patch('playlists', id, { typeId: type.id })]),
        ),
    },
    { label: 'Rename', glyph: 'edit', run: () => askRename(playlist) },
    { label: 'Duplicate', glyph: 'content-copy', run: () => duplicate(playlist) },
    !isFirst && { label: 'Move to the front', glyph: 'first-page', run: moveFirst },
    { label: 'Delete', glyph: 'delete-outline', danger: true, run: () => askDelete(playlist) },
  ])
}
