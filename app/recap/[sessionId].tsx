export { RecapScreen as default } from '@/sessions/recap/RecapScreen'
