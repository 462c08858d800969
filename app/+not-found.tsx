import { Gone } from '@/ui/Gone'

export default function UnknownAddress() {
  return <Gone thing="page" />
}
