// The engine's contract, on the phone's engine.
import { test } from '@playwright/test'
import { CASES, MODES } from '../contract/cases'
import { runOnPhone } from '../contract/phoneRig'

for (const mode of Object.keys(MODES)) {
  for (const [name, run] of Object.entries(CASES)) {
    test(`${mode}: ${name}`, () => runOnPhone(run, mode))
  }
}
