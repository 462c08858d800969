import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner } from '@/ui/tokens'

/** A disc in a sound type's colour. */
export function Swatch(props: { color: string; size?: number; children?: ReactNode }) {
  const { color, size = 22, children } = props
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
})
