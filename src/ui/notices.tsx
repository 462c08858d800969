// The toasts. A message gives way to the next, but one with an action, such as Undo, stays its time.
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
  id: number
  message: string
  problem: boolean
  action?: NoticeAction
  /** Called when it goes without its action having been taken. */
  onLapse?: () => void
}

/** Clears the dock and the bar beneath it. */
const HEIGHT_ABOVE_BARS = 136
const HEIGHT_ABOVE_DOCK = 88

const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }))
let lastId = 0

/** The height of a screen's own controls above the dock. Toasts keep clear of them. */
export const useToastLift = create<number>(() => 0)

const takeDown = (id: number) =>
  useNotices.setState(({ notices }) => ({ notices: notices.filter((each) => each.id !== id) }))

function show(notice: Omit<Notice, 'id'>) {
  const id = ++lastId
  const stays = ({ action, problem, message }: Notice) =>
    action && !(problem && message === notice.message)
  useNotices.setState(({ notices }) => ({ notices: [...notices.filter(stays), { ...notice, id }] }))
  AccessibilityInfo.announceForAccessibility(notice.message)
  return () => takeDown(id)
}

/** Returns a function that withdraws the toast without letting it lapse. */
export const notify = (message: string, action?: NoticeAction, onLapse?: () => void) =>
  show({ message, problem: false, action, onLapse })

export function notifyProblem(message: string, action?: NoticeAction) {
  feel('refuse')
  // On a phone the keyboard would cover it.
  if (Keyboard.isVisible()) Keyboard.dismiss()
  show({ message, problem: true, action })
}

function Toast({ id, message, problem, action, onLapse }: Notice) {
  const styles = useStyles()

  useEffect(() => {
    const lapse = () => {
      takeDown(id)
      onLapse?.()
    }
    const timer = setTimeout(lapse, problem || action ? 8000 : 3500)
    return () => clearTimeout(timer)
  }, [id, problem, action, onLapse])

  return (
    <View style={[styles.toast, arrival]}>
      <View style={styles.words}>
        <Glyph
          name={problem ? 'error-outline' : 'check-circle'}
          size={18}
          tone={problem ? 'danger' : 'good'}
        />
        <Txt kind="meta" style={styles.message}>
          {message}
        </Txt>
      </View>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          accessibilityHint={message}
          onPress={() => {
            takeDown(id)
            action.run()
          }}
        />
      )}
    </View>
  )
}

export function Notices() {
  const { notices } = useNotices()
  const styles = useStyles()
  const lift = Math.max(HEIGHT_ABOVE_BARS, HEIGHT_ABOVE_DOCK + useToastLift())
  const { bottom } = useSafeAreaInsets()
  return (
    <AboveTrays>
      <View role="status" style={[styles.band, { bottom: bottom + lift }]}>
        {notices.map((notice) => (
          <Toast key={notice.id} {...notice} />
        ))}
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
    // The oldest is lowest, so that an Undo does not move when a message arrives.
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: space.sm,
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
