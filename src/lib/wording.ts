// Figures and failures as the screens word them.

const two = (value: number) => String(value).padStart(2, '0')

/** m:ss, or h:mm:ss from an hour up. */
export function clockText(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000))
  const minutes = Math.floor(seconds / 60)
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes % 60)}`
  return `${head}:${two(seconds % 60)}`
}

/** A file's length: tenths of a second for the short ones that would read 0:00. */
export const lengthText = (ms: number) =>
  ms < 950 ? `${Math.max(0.1, ms / 1000).toFixed(1)} s` : clockText(ms)

export const secondsText = (ms: number) => `${ms / 1000} s`

export const numberText = (value: number) => String(value).replace(/\B(?=(\d{3})+$)/g, ',')

export const countText = (count: number, one: string, many = `${one}s`) =>
  `${numberText(count)} ${count === 1 ? one : many}`

/** In powers of 1,024, so that the 500 MiB limit reads as 500 MB. */
export function sizeText(bytes: number): string {
  if (bytes < 1024) return countText(bytes, 'byte')
  const power = Math.min(4, Math.floor(Math.log2(bytes) / 10))
  const value = bytes / 1024 ** power
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${' KMGT'[power]}B`
}

/** The innermost cause, which says more than the wrappers that libraries put around it. */
export function causeText(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  return error.cause instanceof Error ? causeText(error.cause) : error.message
}
