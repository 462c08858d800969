// Playwright's `test` on the production build, with the output recorded and page errors fatal.
import { test as base, expect } from '@playwright/test'
import { attachEar } from './ear'
import { startServer } from './server'

export { expect }

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer()
      await provide(server)
      server.stop()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.stack || error.message))
    await page.addInitScript(attachEar)
    await provide(page)
    expect(errors).toEqual([])
  },
})
