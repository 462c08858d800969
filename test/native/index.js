// Doubles for the native boundary, one file a library. Everything above them runs for real.
const { readdirSync } = require('node:fs')

for (const name of readdirSync(__dirname).sort()) {
  if (name.endsWith('.setup.js')) require(`./${name}`)
}
