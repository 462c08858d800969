// The browser's sheet is a modal dialog, which brings Escape, a focus trap and focus return.
import { useEffect, useState, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { arrival } from './moving'
import type { TrayFrameProps } from './tray'

export { TextInput as TrayAwareInput } from 'react-native'

export function TrayFrame({ label, colors, tall, onClose, children }: TrayFrameProps) {
  // The modal notes where focus was too late when a field in it takes focus by itself.
  const [opener] = useState(document.activeElement)
  useEffect(
    () => () => {
      const unclaimed = document.activeElement === document.body
      if (unclaimed && opener instanceof HTMLElement) opener.focus()
    },
    [opener],
  )

  const floating = useWindowDimensions().width >= 600
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.stage, floating && styles.centred, { backgroundColor: colors.scrim }]}>
        <View
          style={[
            styles.sheet,
            arrival,
            floating && styles.floating,
            tall && styles.tall,
            { backgroundColor: colors.sheet },
          ]}
        >
          {tall ? children : <ScrollView>{children}</ScrollView>}
        </View>
        {/* After the sheet, so that focus starts inside it. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </View>
    </Modal>
  )
}

export const AboveTrays = ({ children }: { children: ReactNode }) =>
  createPortal(<View style={styles.above}>{children}</View>, document.body)

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    paddingTop: 16,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  floating: { borderRadius: 20 },
  tall: { height: '88%' },
  above: { position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: 10_000 },
})
