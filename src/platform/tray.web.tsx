// The browser's sheet: a modal dialog, with everything beneath it inert and toasts above it.
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { enterSheet, recoverFocus, wrapTab } from './focus.web'
import { arrival } from './moving'
import { WIDEST_TRAY, type TrayFrameProps } from './trayShape'

export { TextInput as TrayAwareInput } from 'react-native'

/** The open sheets, the topmost last. */
let open: HTMLElement[] = []

function stack(sheets: HTMLElement[]) {
  open = sheets
  const layers = [document.getElementById('root'), ...sheets]
  layers.forEach((layer, index) => layer?.toggleAttribute('inert', index < sheets.length))
}

const WHOLE_WINDOW = { position: 'fixed', inset: 0, zIndex: 1, display: 'flex' } as const
const SCRIM = { position: 'absolute', inset: 0 } as const

export function TrayFrame({ label, colors, tall, onClose, children }: TrayFrameProps) {
  const dialog = useRef<HTMLDivElement>(null)

  useLayoutEffect(() => {
    const sheet = dialog.current
    if (!sheet) return
    stack([...open, sheet])
    enterSheet(sheet)
    return () => {
      stack(open.filter((other) => other !== sheet))
      // Once it has left the page, and any sheet that takes its place has come.
      queueMicrotask(recoverFocus)
    }
  }, [])

  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent) => {
      if (open.at(-1) !== dialog.current || event.defaultPrevented) return
      if (event.key === 'Tab') wrapTab(event)
      if (event.key !== 'Escape' || event.repeat || event.isComposing) return
      event.preventDefault()
      onClose()
    }
    document.addEventListener('keydown', onKeyDown, true)
    return () => document.removeEventListener('keydown', onKeyDown, true)
  }, [onClose])

  const floating = useWindowDimensions().width >= 600
  return createPortal(
    <div ref={dialog} role="dialog" aria-modal aria-label={label} style={WHOLE_WINDOW}>
      <View style={[styles.stage, floating && styles.centred]}>
        <div style={{ ...SCRIM, background: colors.scrim }} onClick={() => onClose()} />
        <View
          style={[
            styles.sheet,
            arrival,
            floating && styles.floating,
            tall && styles.tall,
            { backgroundColor: colors.sheet, borderColor: colors.hairline },
          ]}
        >
          {tall ? children : <ScrollView>{children}</ScrollView>}
        </View>
      </View>
    </div>,
    document.body,
  )
}

export const AboveTrays = ({ children }: { children: ReactNode }) =>
  createPortal(<View style={styles.above}>{children}</View>, document.body)

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: WIDEST_TRAY,
    maxHeight: '88%',
    paddingTop: 16,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  floating: { borderRadius: 20, borderWidth: 1, overflow: 'hidden' },
  tall: { height: '88%' },
  above: { position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: 10_000 },
})
