// Save PNG, Copy and Share. Each draws the card at full size off the screen and takes its picture.
import { useRef, useState } from 'react'
import { View } from 'react-native'
import { causeText } from '@/lib/wording'
import {
  copyPicture,
  layoutWidthFor,
  openPermissions,
  SAVED_TO,
  savePicture,
  sharePicture,
  takePicture,
} from '@/platform/picture'
import { feel } from '@/ui/feel'
import { notify, notifyProblem } from '@/ui/notices'
import { fileNameOf, linesOf, type CardContent } from '../card/content'
import { LazyCard } from '../card/LazyCard'
import { CARD } from '../card/pen'

const WAYS = {
  save: {
    deliver: savePicture,
    done: `Saved to ${SAVED_TO}.`,
    failed: 'The card was not saved',
    refused: 'the app may not add to Photos. Allow it in Settings, or use Share.',
  },
  copy: {
    deliver: copyPicture,
    done: 'Card copied. Paste it into your group’s chat.',
    failed: 'The card was not copied',
    refused: 'this browser blocked the clipboard. Allow it for this site, or use Save PNG.',
  },
  share: {
    deliver: sharePicture,
    // The share sheet is its own answer, and does not say whether it was cancelled.
    done: null,
    failed: 'The card was not shared',
    refused: 'this browser blocked sharing. Try again, or use Save PNG.',
  },
}

export type ExportWay = keyof typeof WAYS

const nextFrame = () => new Promise(requestAnimationFrame)

export function useCardExport() {
  const view = useRef<View>(null)
  const [job, setJob] = useState<{
    way: ExportWay
    content: CardContent
    onDrawn: (error?: unknown) => void
  }>()
  /** A press while another is at work waits its turn. */
  const turn = useRef<Promise<void>>(undefined)

  async function run(way: ExportWay, content: CardContent) {
    const { deliver, done, failed, refused } = WAYS[way]
    const picture = new Promise<void>((resolve, reject) =>
      setJob({ way, content, onDrawn: (error) => (error ? reject(error) : resolve()) }),
    ).then(async () => {
      await nextFrame().then(nextFrame)
      if (!view.current) throw new Error('The recap was closed.')
      return takePicture(view.current, CARD)
    })
    // A way that is unavailable never looks at the picture.
    picture.catch(() => undefined)
    try {
      const delivery = await deliver(picture, fileNameOf(content))
      if (delivery === 'refused') {
        notifyProblem(
          `${failed}: ${refused}`,
          openPermissions && { label: 'Open Settings', run: openPermissions },
        )
      } else if (delivery === 'unavailable') {
        notifyProblem(`${failed}: that is not available here. Use Save PNG instead.`)
      } else if (done) {
        feel('done')
        notify(done)
      }
    } catch (error) {
      notifyProblem(`${failed}: ${causeText(error)}`)
    }
    setJob(undefined)
    await nextFrame().then(nextFrame)
  }

  const exportCard = (way: ExportWay, content: CardContent) => {
    const mine = turn.current ? turn.current.then(() => run(way, content)) : run(way, content)
    turn.current = mine
    void mine.then(() => turn.current === mine && (turn.current = undefined))
  }

  const width = layoutWidthFor(CARD.width)
  const stage = job && (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      style={{ position: 'absolute', top: 0, left: -width * 2 }}
    >
      <LazyCard content={job.content} width={width} onDrawn={job.onDrawn} />
    </View>
  )
  return { exportCard, working: job?.way, stage }
}

export async function copyAsText(content: CardContent) {
  const copied = await import('expo-clipboard')
    .then(({ setStringAsync }) => setStringAsync(linesOf(content).join('\n')))
    .catch(() => false)
  if (copied) notify('Recap copied as text.')
  else notifyProblem('The recap was not copied: the clipboard is blocked.')
}
