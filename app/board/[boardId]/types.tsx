export { TypesScreen as default } from '@/boards/TypesScreen'
