export { RemoteScreen as default } from '@/remote/RemoteScreen'
