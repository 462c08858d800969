// The card, with its drawing code fetched when one is first shown.
import { lazy, Suspense } from 'react'
import { View } from 'react-native'
import type { CardProps } from './Card'
import { LOOKS } from './looks'
import { CARD } from './pen'

const Card = lazy(async () => ({ default: (await import('./Card')).Card }))

export const heightFor = (width: number) => (width * CARD.height) / CARD.width

export function LazyCard(props: CardProps) {
  const { width, content } = props
  const { ground } = LOOKS[content.system][content.finish]
  return (
    <Suspense
      fallback={<View style={{ width, height: heightFor(width), backgroundColor: ground }} />}
    >
      <Card {...props} />
    </Suspense>
  )
}
