import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { TrayFrame } from '@/platform/tray'
import { GlyphButton } from './Button'
import { usePaint } from './paint'
import { space } from './tokens'
import { Txt } from './Txt'

interface Props {
  overline?: string
  title: string
  /** A fixed tall sheet with no padding, for a list that scrolls by itself. */
  tall?: boolean
  onClose: () => void
  children: ReactNode
}

export const useTrayCount = create<number>(() => 0)

const count = (change: number) => useTrayCount.setState((open) => open + change, true)

/** A bottom sheet. Show it through `openTray`, which mounts it above every screen. */
export function Tray({ overline, title, tall, onClose, children }: Props) {
  useEffect(() => {
    count(1)
    return () => count(-1)
  }, [])
  return (
    <TrayFrame label={title} colors={usePaint()} tall={tall} onClose={onClose}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {!!overline && (
            <Txt kind="overline" tone="gold" lines={1}>
              {overline}
            </Txt>
          )}
          <Txt kind="title" role="heading" aria-level={2} lines={3}>
            {title}
          </Txt>
        </View>
        <GlyphButton label="Close" glyph="close" tone="muted" onPress={onClose} />
      </View>
      <View style={tall ? styles.tall : styles.body}>{children}</View>
    </TrayFrame>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.md,
  },
  titles: { flex: 1, minWidth: 0 },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  tall: { flex: 1, minHeight: 0 },
})
