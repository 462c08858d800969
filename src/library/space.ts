// Running out of storage: how it shows, and what to say.
import { causeText, sizeText } from '@/lib/wording'

/** Left free, so that the database can still record what was copied. */
export const HEADROOM = 4 * 2 ** 20

/** Each system and library has its own words for it. */
export const isDiskFull = (error: unknown) =>
  /disk is full|ENOSPC|no space|enough space|quota|disk I\/O|failed to write extracted/i.test(
    causeText(error),
  )

export const spaceText = (bytes: number) => `Not enough space: ${sizeText(bytes)} needed.`
