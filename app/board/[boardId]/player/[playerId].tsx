export { PlayerEditor as default } from '@/boards/PlayerEditor'
