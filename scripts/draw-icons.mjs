// Renders assets/brand/mark.svg as the app icon, the splash mark and the favicon.
import { readFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { findChromium } from './find-chromium.js'

const GROUND = 'radial-gradient(circle at 50% 35%, #35261f, #131211 75%)'
const PICTURES = [
  { name: 'icon', size: 1024, scale: 1.3, ground: GROUND },
  { name: 'mark', size: 1024, scale: 1, ground: 'none' },
  { name: 'favicon', size: 64, scale: 1.65, ground: 'none' },
]

const mark = readFileSync('assets/brand/mark.svg', 'utf8')
const browser = await chromium.launch({ executablePath: findChromium() })
for (const { name, size, scale, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${ground}"><div style="scale:${scale}">${mark}`,
  )
  await page.screenshot({ path: `assets/brand/${name}.png`, omitBackground: true })
}
await browser.close()
