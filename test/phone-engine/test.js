import { test } from '@playwright/test'
import { openPhone } from './phone'

/** A `test` whose `phone` has just loaded `entry`. */
export const testOnPhone = (entry, options) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    phone: async ({}, provide) => {
      const phone = await openPhone(entry, options)
      await provide(phone)
      await phone.close()
    },
  })
