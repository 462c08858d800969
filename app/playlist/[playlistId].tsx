export { PlaylistScreen as default } from '@/playlists/PlaylistScreen'
