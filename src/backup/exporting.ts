// The ways into backing up and restoring. Each can be called straight from a press.
import { causeText } from '@/lib/wording'
import { withSources } from '@/library/importing/flow'
import { pickFiles } from '@/platform/pickers'
import { notifyProblem } from '@/ui/notices'
import type * as Flows from '@/later'

let queue: Promise<unknown> = Promise.resolve()

/** One at a time, because a phone's ZIP library has one Cancel for all its work. */
const start = (run: (flows: typeof Flows) => Promise<unknown>) =>
  (queue = queue
    .then(async () => run(await import('@/later')))
    .catch((error: unknown) => notifyProblem(`That did not work: ${causeText(error)}`)))

export const backUpEverything = () => void start(({ backUp }) => backUp())

export const exportBoard = (boardId: string) => void start(({ backUp }) => backUp(boardId))

export const rescueFiles = () => void start(({ saveRawFiles }) => saveRawFiles())

export const restoreFromFile = () =>
  void withSources(pickFiles(false), async ([source]) => {
    if (source) await start(({ restore }) => restore(source))
  })
