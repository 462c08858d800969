// Every sample file that the browser accepts sounds the same streamed as decoded whole.
import { expect, test } from '@playwright/test'
import { openRigged } from '../test/contract/page'
import { readManifest, SAMPLE_FOLDERS } from '../test/sound/samples'

const EXTENSIONS = { mp3: 'mp3', aac: 'm4a', vorbis: 'ogg', opus: 'ogg', flac: 'flac' }
const LONGEST_MS = 240_000

for (const folder of SAMPLE_FOLDERS) {
  test(`the samples in ${folder.split('/').pop()} stream to their end`, async ({ page }) => {
    await openRigged(page, 'test/contract/browserRig', folder)
    for (const { path, result, durationMs, facts } of readManifest(folder)) {
      if (result !== 'plays' || facts.codec === 'alac' || durationMs > LONGEST_MS) continue
      const clip = { ...facts, durationMs, extension: EXTENSIONS[facts.codec] ?? 'wav' }
      const heard = await page.evaluate(
        (args) => window.rigged.compareEnding(...args),
        [path, clip],
      )
      const ended = ['start', 'finished']
      expect.soft(heard.events, path).toEqual([ended, ended])
      expect.soft(heard.levelRatio, path).toBeCloseTo(1, 1)
    }
  })
}
