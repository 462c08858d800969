// The frame of a bottom sheet, and what must know that it is inside or above one.
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetInternal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useRef, type ReactNode } from 'react'
import {
  BackHandler,
  Keyboard,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export { BottomSheetModalProvider as TrayHost } from '@gorhom/bottom-sheet'
export { Fragment as AboveTrays } from 'react'

export interface TrayFrameProps {
  label: string
  colors: { sheet: string; muted: string; scrim: string }
  /** A fixed tall frame whose content scrolls by itself, as a long list does. */
  tall?: boolean
  onClose: () => void
  children: ReactNode
}

const MOST_WIDTH = 560
const TALL = ['88%']

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.55}
    accessibilityLabel="Close"
  />
)

/** Open for as long as it is mounted. */
export function TrayFrame({ label, colors, tall, onClose, children }: TrayFrameProps) {
  const sheet = useRef<BottomSheetModal>(null)
  const mounted = useRef(false)
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()

  useEffect(() => {
    mounted.current = true
    sheet.current?.present()
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss()
      return true
    })
    return () => {
      mounted.current = false
      back.remove()
      Keyboard.dismiss()
    }
  }, [])

  const content = (
    <View
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={{ flex: tall ? 1 : 0, paddingBottom: insets.bottom }}
    >
      {children}
    </View>
  )

  return (
    <BottomSheetModal
      ref={sheet}
      // By default the whole sheet is one element to a screen reader.
      accessible={false}
      stackBehavior="push"
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      maxDynamicContentSize={height * 0.88}
      // Sliders and lists inside keep their own drags; the handle and backdrop close it.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      style={{ marginHorizontal: Math.max(0, (width - MOST_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: colors.sheet, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: colors.muted }}
      backdropComponent={Backdrop}
      // An unmounted sheet still slides out, and must not close the one that replaced it.
      onDismiss={() => mounted.current && onClose()}
    >
      {tall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  )
}

/** A text input that lifts its sheet, if it is in one, above the keyboard. */
export function TrayAwareInput(props: TextInputProps) {
  return useBottomSheetInternal(true) ? (
    <BottomSheetTextInput {...props} />
  ) : (
    <TextInput {...props} />
  )
}
