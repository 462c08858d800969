// Long work behind a sheet with progress and Cancel, and the message when it fails.
import { View } from 'react-native'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { causeText, sizeText } from '@/lib/wording'
import { isDiskFull } from '@/library/space'
import type { Watcher } from '@/platform/fileTypes'
import { keepScreenOn } from '@/platform/screenOn'
import { NoRoom } from '@/platform/zipTypes'
import { ask } from '@/ui/ask'
import { Button } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Meter } from '@/ui/Meter'
import { space } from '@/ui/tokens'
import { Tray } from '@/ui/Tray'
import { openTray } from '@/ui/trays'
import { Txt } from '@/ui/Txt'

const REDRAW_EVERY_MS = 100

interface Progress {
  label: string
  done: number
  total: number
}

export interface Job {
  /** Starts the bar again, for a step of `total` bytes. Throws if the job was cancelled. */
  step(label: string, total: number): Watcher
}

interface Heading {
  overline: string
  title: string
  /** It cannot be stopped, so closing the sheet only hides it. */
  final?: boolean
}

interface Props extends Heading {
  useProgress: UseBoundStore<StoreApi<Progress>>
  onClose: () => void
}

function JobTray({ useProgress, final, ...tray }: Props) {
  const { label, done, total } = useProgress()
  return (
    <Tray {...tray}>
      <View style={{ gap: space.sm }}>
        <Txt kind="label">{label}</Txt>
        <Meter label="Progress" share={done / total} />
        <Txt kind="mono" tone="muted">
          {total > 0 ? `${sizeText(Math.min(done, total))} of ${sizeText(total)}` : ' '}
        </Txt>
      </View>
      <Button label="Cancel" disabled={final} onPress={tray.onClose} />
    </Tray>
  )
}

/** Resolves to what `work` does, or to null if the user cancelled it. */
export async function runJob<Result>(heading: Heading, work: (job: Job) => Promise<Result>) {
  const controller = new AbortController()
  const { signal } = controller
  let progress: Progress = { label: 'Starting', done: 0, total: 0 }
  const useProgress = create(() => progress)
  const redraw = setInterval(() => useProgress.setState(progress, true), REDRAW_EVERY_MS)
  const letSleep = keepScreenOn('backup')
  let hide = () => {}
  void openTray((close) => {
    hide = close
    const leave = () => {
      if (!heading.final) controller.abort()
      close()
    }
    return <JobTray {...heading} useProgress={useProgress} onClose={leave} />
  })

  const step = (label: string, total: number): Watcher => {
    if (signal.aborted) throw new Error('Cancelled')
    progress = { label, done: 0, total }
    return { signal, onBytes: (done) => (progress = { label, done, total }) }
  }
  try {
    const result = await work({ step })
    return signal.aborted ? null : result
  } catch (error) {
    if (signal.aborted) return null
    throw error
  } finally {
    clearInterval(redraw)
    letSleep()
    hide()
  }
}

function failureText(error: unknown) {
  if (error instanceof NoRoom) {
    return `Not enough space. It needs ${sizeText(error.needed)}, and ${sizeText(error.free)} is free.`
  }
  if (isDiskFull(error)) return 'Not enough space. Free some, then try again.'
  return causeText(error).replace(/\.?$/, '.')
}

export function tellFailure(title: string, error: unknown) {
  feel('refuse')
  const message = `${failureText(error)} Nothing was changed.`
  void ask({ title, message, answers: { OK: 'plain' } })
}
