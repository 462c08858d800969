// What the phone's sheet and the browser's have in common.
import type { ReactNode } from 'react'

export const WIDEST_TRAY = 560

export interface TrayFrameProps {
  label: string
  colors: { sheet: string; muted: string; scrim: string; hairline: string }
  /** A fixed tall frame whose content scrolls by itself, as a long list does. */
  tall?: boolean
  onClose: () => void
  children: ReactNode
}
