// What the import sheet shows.
import { create } from 'zustand'
import type { Refused } from './examine'
import type { Destination } from './placing'
import type { Report } from './report'
import type { Entry } from './review'

export interface Working {
  step: 'working'
  title: string
  current: string
  files: [done: number, all: number]
  /** Absent while files are only being read. */
  bytes?: [done: number, all: number]
  cancel(): void
}

export interface Reviewing {
  step: 'review'
  to: Destination
  entries: Entry[]
  refused: Refused[]
  freeBytes: number
  /** Null calls the import off. */
  decide(entries: Entry[] | null): void
}

export interface Ended {
  step: 'ended'
  report: Report
  dismiss(): void
}

export type Stage = Working | Reviewing | Ended

interface ImportState {
  overline: string
  stage: Stage | null
  /** The sheet was put away while the work goes on. */
  hidden: boolean
}

export const useImport = create<ImportState>(() => ({ overline: '', stage: null, hidden: false }))

export const showImport = () => useImport.setState({ hidden: false })
