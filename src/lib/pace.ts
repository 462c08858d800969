const LONGEST_RUN_MS = 12

let restedAt = 0

/** Await it inside long work: now and then it lets taps and frames through. */
export async function pace(): Promise<void> {
  if (Math.abs(Date.now() - restedAt) < LONGEST_RUN_MS) return
  await new Promise((resume) => setTimeout(resume, 0))
  restedAt = Date.now()
}

/** Runs `work` on each item, starting them in order, with at most `width` under way at once. */
export async function fewAtOnce<Item>(
  items: readonly Item[],
  width: number,
  work: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  const queue = items.entries()
  const lane = async () => {
    for (const [index, item] of queue) await work(item, index)
  }
  await Promise.all(Array.from({ length: width }, lane))
}

/** `fewAtOnce` for work that can fail: nothing starts after a failure, and what had started ends. */
export async function everyFewAtOnce<Item>(
  items: readonly Item[],
  width: number,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = []
  await fewAtOnce(items, width, async (item) => {
    if (failures.length === 0) await work(item).catch((error: unknown) => failures.push(error))
  })
  if (failures.length > 0) throw failures[0]
}
