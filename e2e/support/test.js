// Playwright's `test` on the production build, with the output recorded and page errors fatal.
import { test as base, expect } from '@playwright/test'
import { attachEar } from './ear'
import { startServer } from './server'

export { expect }

const TO_THE_INTERNET = /^https?:\/\/(?!127\.|localhost\b|\[::1\])/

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
    page.on('request', (request) => {
      if (TO_THE_INTERNET.test(request.url())) errors.push(`A request to ${request.url()}`)
    })
    await page.addInitScript(attachEar)
    await provide(page)
    expect(errors).toEqual([])
  },
})
