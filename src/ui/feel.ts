// Haptics. Call sites say what happened; this decides how it feels.
import * as Haptics from 'expo-haptics'

const FEELS = {
  trigger: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  choose: () => Haptics.selectionAsync(),
  done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refuse: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
}

let allowed = true

export function allowFeel(on: boolean) {
  allowed = on
}

export function feel(intent: keyof typeof FEELS) {
  // Many tablets have no motor, which is nothing to report.
  if (allowed) FEELS[intent]().catch(() => {})
}
