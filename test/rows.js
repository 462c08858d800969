// Rows for tests that need a stored file but not its bytes.
import { randomUUID } from 'node:crypto'

export function audioFileRow(overrides = {}) {
  const id = overrides.id ?? randomUUID()
  return {
    id,
    localUri: `${id}.wav`,
    displayName: 'Rain',
    sourceName: 'rain.wav',
    sourceFolder: null,
    titleTag: null,
    hash: id,
    codec: 'pcm',
    sampleRate: 44100,
    channels: 2,
    durationMs: 10_000,
    sizeBytes: 1_764_044,
    missing: false,
    keep: false,
    levelDb: null,
    peakDb: null,
    waveform: null,
    addedAt: 0,
    ...overrides,
  }
}
