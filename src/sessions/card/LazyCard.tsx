// The card, with its drawing code fetched when one is first shown. Not through Suspense, which would
// keep its fallback up for 300 ms however soon the code came.
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { create } from 'zustand'
import type { Card, CardProps } from './Card'
import { LOOKS } from './looks'
import { CARD } from './pen'

const useDrawingCode = create<{ Card?: typeof Card }>(() => ({}))

export const heightFor = (width: number) => (width * CARD.height) / CARD.width

export function LazyCard(props: CardProps) {
  const code = useDrawingCode()
  const [failure, setFailure] = useState<Error>()
  useEffect(() => {
    if (!code.Card)
      import('./Card').then(({ Card }) => useDrawingCode.setState({ Card }), setFailure)
  }, [code])
  if (failure) throw failure
  if (code.Card) return <code.Card {...props} />

  const { width, content } = props
  const { ground } = LOOKS[content.system][content.finish]
  return <View style={{ width, height: heightFor(width), backgroundColor: ground }} />
}
