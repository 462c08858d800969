// Mounts the real routes under Jest, on a world (see world.js) in a real database file.
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { useLaunch } from '@/shell/opening'
import { createWorld, installWorld } from './catalog'

export { act, createWorld, screen }

export async function openApp(world = createWorld(), path = '/') {
  installWorld(world)
  await reopenApp(path)
}

/** Launches again on what is stored. */
export async function reopenApp(path = '/') {
  useLaunch.setState({ step: 'opening' }, true)
  // Not the router's own `renderRouter`, whose fake timers would stop the app's.
  render(<ExpoRoot context={getMockContext('app')} location={path} />)
  await screen.findAllByRole('button', {}, PATIENCE)
}

const PATIENCE = { timeout: 45_000 }

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE)
export const findText = (text) => screen.findByText(text, {}, PATIENCE)

export async function press(name, role = 'button') {
  const control = await find(role, name)
  await act(async () => fireEvent.press(control))
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text)
}
