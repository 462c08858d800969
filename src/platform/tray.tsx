// The frame of a bottom sheet, and what must know that it is inside or above one.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetInternal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useRef, useState } from 'react'
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native'
import Animated, { FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { WIDEST_TRAY, type TrayFrameProps } from './trayShape'

export { Fragment as AboveTrays } from 'react'

const LEAVING = FadeOut.duration(120)
/** The default spring takes touches for long after the sheet looks gone. */
const SLIDE = { duration: 220 }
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

/**
 * Open for as long as it is mounted. Not the library's modal, which stays on screen when it is
 * unmounted in its first frames, and whose portal hands text fields their value a render late.
 */
export function TrayFrame({ label, colors, tall, onClose, children }: TrayFrameProps) {
  const sheet = useRef<BottomSheet>(null)
  const [closings, setClosings] = useState(0)
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.close()
      return true
    })
    return () => {
      back.remove()
      Keyboard.dismiss()
    }
  }, [])

  // Still mounted after it was swiped away: its owner has a question first, so it comes back.
  useEffect(() => {
    if (closings > 0) sheet.current?.snapToIndex(0)
  }, [closings])

  const content = (
    // Android lets a touch through a view with no background, to the backdrop that closes the sheet.
    <View
      aria-label={label}
      collapsable={false}
      style={{ flex: tall ? 1 : 0, paddingBottom: insets.bottom, backgroundColor: colors.sheet }}
    >
      {children}
    </View>
  )

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      exiting={LEAVING}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
        // By default the whole sheet is one element to a screen reader.
        accessible={false}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        maxDynamicContentSize={height * 0.88}
        // Sliders and lists inside keep their own drags; the handle and backdrop close it.
        enableContentPanningGesture={false}
        enablePanDownToClose
        animationConfigs={SLIDE}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        style={{ marginHorizontal: Math.max(0, (width - WIDEST_TRAY) / 2) }}
        backgroundStyle={{ backgroundColor: colors.sheet, borderRadius: 20 }}
        handleIndicatorStyle={{ backgroundColor: colors.muted }}
        backdropComponent={Backdrop}
        onClose={() => {
          onClose()
          setClosings((count) => count + 1)
        }}
      >
        {tall ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Animated.View>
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
