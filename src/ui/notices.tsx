// The one toast.
import { useEffect } from 'react'
import { AccessibilityInfo, Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { arrival } from '@/platform/moving'
import { AboveTrays } from '@/platform/tray'
import { Button } from './Button'
import { feel } from './feel'
import { Glyph } from './Glyph'
import { themed } from './paint'
import { corner, space } from './tokens'
import { Txt } from './Txt'

interface NoticeAction {
  label: string
  run: () => unknown
}

interface Notice {
  message: string
  problem: boolean
  action?: NoticeAction
  /** Called when it goes without its action having been taken. */
  onLapse?: () => void
}

/** Clears the dock and the bar beneath it. */
const HEIGHT_ABOVE_BARS = 136

const useNotice = create<Notice | null>(() => null)

function show(notice: Notice | null) {
  useNotice.getState()?.onLapse?.()
  useNotice.setState(notice, true)
  if (notice) AccessibilityInfo.announceForAccessibility(notice.message)
}

export const notify = (message: string, action?: NoticeAction, onLapse?: () => void) =>
  show({ message, problem: false, action, onLapse })

export function notifyProblem(message: string, action?: NoticeAction) {
  feel('refuse')
  // On a phone the keyboard would cover it.
  if (Keyboard.isVisible()) Keyboard.dismiss()
  show({ message, problem: true, action })
}

export function Notices() {
  const notice = useNotice()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!notice) return
    const timer = setTimeout(() => show(null), notice.problem || notice.action ? 8000 : 3500)
    return () => clearTimeout(timer)
  }, [notice])

  const action = notice?.action
  return (
    <AboveTrays>
      <View role="status" style={[styles.band, { bottom: bottom + HEIGHT_ABOVE_BARS }]}>
        {notice && (
          <View key={notice.message} style={[styles.toast, arrival]}>
            <View style={styles.words}>
              <Glyph
                name={notice.problem ? 'error-outline' : 'check-circle'}
                size={18}
                tone={notice.problem ? 'danger' : 'good'}
              />
              <Txt kind="meta" style={styles.message}>
                {notice.message}
              </Txt>
            </View>
            {action && (
              <Button
                kind="quiet"
                label={action.label}
                onPress={() => {
                  useNotice.setState(null, true)
                  action.run()
                }}
              />
            )}
          </View>
        )}
      </View>
    </AboveTrays>
  )
}

// Only the action takes touches, so a toast never stands between a thumb and a tile.
const useStyles = themed((paint) => ({
  band: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: paint.fillStrong,
    backgroundColor: paint.raised,
    boxShadow: '0 8px 24px #00000059',
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, maxWidth: 480 },
}))
