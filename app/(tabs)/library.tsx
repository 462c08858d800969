export { FilesScreen as default } from '@/library/FilesScreen'
