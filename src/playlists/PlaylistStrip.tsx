// TODO(PLAYLISTS)
export function PlaylistStrip(_props: { boardId: string }) {
  return null
}
