// Phones run Hermes, which neither Jest nor Chromium does. Code that uses what it lacks passes every
// test and then crashes on a phone, so outside `.web.ts` files it is banned.
const globals = require('globals')

/** The globals that Hermes, React Native and Expo provide in full, or nearly so. */
const ON_PHONES = `
  AbortController AbortSignal DOMException Headers Intl ReadableStream Request Response TextDecoder
  TextEncoder TransformStream URL URLSearchParams WritableStream atob btoa cancelAnimationFrame
  clearImmediate clearInterval clearTimeout console global navigator performance process
  queueMicrotask requestAnimationFrame require self setImmediate setInterval setTimeout
  structuredClone window
`
  .trim()
  .split(/\s+/)

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']
/** These exist, but with next to nothing on them. */
const HOLLOW = ['navigator', 'window', 'self']

const lacking = [...Object.keys({ ...globals.browser, ...globals.node }), 'WebAssembly']
  .filter((name) => !ON_PHONES.includes(name) && !NETWORK.includes(name))
  .concat(HOLLOW, 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator')

const message = 'Hermes lacks this, or part of it. Use a library, or a .web.ts twin.'
const members = (object, names) =>
  names.split(' ').map((property) => ({ ...(object && { object }), property, message }))

const rules = {
  'no-restricted-globals': [
    'error',
    ...[...new Set(lacking)].map((name) => ({ name, message })),
    ...NETWORK.map((name) => ({ name, message: 'The app makes no requests.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...members('Intl', 'Segmenter PluralRules RelativeTimeFormat ListFormat DisplayNames Locale'),
    ...members('Array', 'fromAsync'),
    ...members('Object', 'groupBy'),
    ...members('Map', 'groupBy'),
    ...members('Promise', 'withResolvers try'),
    ...members(null, 'toSorted toBase64 fromBase64 toHex fromHex throwIfAborted'),
    ...members(null, 'isSubsetOf isSupersetOf isDisjointFrom symmetricDifference'),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])",
      message: "Expo's TextDecoder reads only UTF-8.",
    },
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      selector: 'Literal[value=/^https?:\\u002f\\u002f\\w/]',
      message: 'The app goes nowhere on the internet.',
    },
  ],
}

module.exports = { ON_PHONES, rules }
