// Runs app code on the phone's real audio engine: the library's JavaScript, its JSI bindings and
// its C++ core. Only the sound card is ours, and no time passes except inside `render`.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises'
import { setFlagsFromString } from 'node:v8'
import { compileFunction, runInNewContext } from 'node:vm'
import { bundleForPhone, ROOT } from './bundle'
import { nativeModules } from './nativeModules'

const install = createRequire(__filename)(join(ROOT, '.cache/phone-engine/engine.node'))
setFlagsFromString('--expose-gc')
const collectGarbage = runInNewContext('gc')

/** What a phone's sound card takes at a time. JavaScript hears of events between two of these. */
const CALLBACK_FRAMES = 512

/** As on a locked Android phone, no timer ever fires. */
const FROZEN_TIMERS = Object.fromEntries(
  ['Timeout', 'Interval', 'Immediate']
    .flatMap((kind) => [`set${kind}`, `clear${kind}`])
    .concat('requestAnimationFrame', 'cancelAnimationFrame')
    .map((name) => [name, () => 0]),
)

function startEngine() {
  const engine = { contexts: [], awaited: 0 }
  function CountedPromise(work) {
    engine.awaited++
    return new Promise(work).finally(() => engine.awaited--)
  }
  const scope = { Promise: CountedPromise, Proxy, Error, Float32Array, ArrayBuffer, Object, String }
  install(scope)
  const { createAudioContext } = scope
  scope.createAudioContext = (...args) => {
    engine.contexts.push(createAudioContext(...args))
    return engine.contexts.at(-1)
  }
  return Object.assign(engine, {
    card: scope.soundCard,
    globals: Object.setPrototypeOf({ ...scope, Promise }, globalThis),
  })
}

function evaluate(code, engineGlobals, timers, modules) {
  const globals = Object.assign(engineGlobals, timers)
  const module = { exports: {} }
  const require = (name) => {
    if (!modules[name]) throw new Error(`nativeModules.js has no ${name}`)
    return modules[name]
  }
  const given = { module, require, globalThis: globals, global: globals, ...timers }
  compileFunction(code, Object.keys(given), { filename: 'phone.bundle' })(...Object.values(given))
  return module.exports
}

/**
 * @param entry A path from the project's root. Its exports become `app`.
 * @param mutate Edits to make to the sources first, as `{ file, from, to }`.
 * @param locked False lets JavaScript's timers run.
 */
export async function openPhone(entry, { mutate = [], locked = true } = {}) {
  const code = await bundleForPhone(entry, mutate)
  const documents = mkdtempSync(join(tmpdir(), 'phone #'))
  mkdirSync(join(documents, 'audio'))
  const engine = startEngine()
  const { card, contexts } = engine
  const app = evaluate(code, engine.globals, locked ? FROZEN_TIMERS : {}, nativeModules(documents))

  /** Lets every decode, promise and event that is under way come to its end. */
  async function settle() {
    for (;;) {
      await nextTurn()
      if (card.deliver()) continue
      if (engine.awaited === 0) return
      await sleep(1)
    }
  }

  /** What the speaker plays in the next `seconds`, rounded up to whole blocks of 128 samples. */
  async function render(seconds) {
    await settle()
    const context = contexts.at(-1)
    const frames = Math.ceil((seconds * context.sampleRate) / 128) * 128
    const [left, right] = [new Float32Array(frames), new Float32Array(frames)]
    for (let at = 0; at < frames; at += CALLBACK_FRAMES) {
      const size = Math.min(CALLBACK_FRAMES, frames - at)
      const both = new Float32Array(size * 2)
      const eventful = card.pull(context, both.buffer)
      left.set(both.subarray(0, size), at)
      right.set(both.subarray(size), at)
      if (eventful) await settle()
    }
    return { left, right }
  }

  /** How many sources and other nodes the native graph holds once all garbage is gone. */
  async function census() {
    let [counts, steadyRounds] = [null, 0]
    while (steadyRounds < 3) {
      collectGarbage()
      await sleep(5)
      await render(0.02)
      const latest = card.count(contexts.at(-1))
      const same = latest.sources === counts?.sources && latest.nodes === counts.nodes
      steadyRounds = same ? steadyRounds + 1 : 0
      counts = latest
    }
    return counts
  }

  /** Puts a file in the app's audio folder, and returns its path. */
  function store(name, bytes) {
    const path = join(documents, 'audio', name)
    writeFileSync(path, bytes)
    return path
  }

  async function close() {
    for (const context of contexts.splice(0)) void context.close()
    await settle()
    rmSync(documents, { recursive: true })
  }

  return { app, settle, render, census, store, close }
}
