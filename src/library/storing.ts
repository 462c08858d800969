// A file is written before its row, so clean-up must never run while anything is being stored.

let stores = 0
let cleaning: Promise<unknown> = Promise.resolve()
let waiting: (() => void)[] = []

/** Runs `work` with clean-up held off. Any number can run at once. */
export async function whileStoring<Result>(work: () => Promise<Result>): Promise<Result> {
  stores++
  try {
    await cleaning
    return await work()
  } finally {
    if (--stores === 0) {
      waiting.forEach((resume) => resume())
      waiting = []
    }
  }
}

/** Runs `work` by itself once nothing is being stored. Never await it inside `whileStoring`. */
export async function betweenStores<Result>(work: () => Promise<Result>): Promise<Result> {
  while (stores > 0) await new Promise<void>((resume) => waiting.push(resume))
  const turn = cleaning.then(work)
  cleaning = turn.catch(() => undefined)
  return turn
}
