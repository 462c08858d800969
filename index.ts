import '@/platform/entry'
import { openEarly } from '@/shell/opening'

openEarly()
