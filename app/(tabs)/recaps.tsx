export { RecapsScreen as default } from '@/sessions/RecapsScreen'
