export { BoardScreen as default } from '@/boards/BoardScreen'
