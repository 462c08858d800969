export { RemoteBoardScreen as default } from '@/remote/RemoteBoardScreen'
