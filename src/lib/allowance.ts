/** A rate limit. The function it returns spends, and says whether there was enough left. */
export function createAllowance({ burst, perSecond }: { burst: number; perSecond: number }) {
  let left = burst
  let lastAt = performance.now()
  return (cost = 1): boolean => {
    const now = performance.now()
    left = Math.min(burst, left + ((now - lastAt) / 1000) * perSecond) - cost
    lastAt = now
    return left >= 0
  }
}
