export { BoardsScreen as default } from '@/boards/BoardsScreen'
