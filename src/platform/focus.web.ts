// Keyboard focus as screens and sheets come and go. A browser drops it when its holder is hidden.

const TRAIL_LENGTH = 200

/** What has held focus, the latest first. */
let trail: HTMLElement[] = []

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return
  const others = trail.filter((held) => held !== target && held.isConnected)
  trail = [target, ...others.slice(0, TRAIL_LENGTH)]
})

const inReach = (element: Element) =>
  element !== document.body &&
  !element.closest('[inert], [aria-hidden="true"]') &&
  element.getClientRects().length > 0

const reachable = (within: ParentNode, selector: string) =>
  [...within.querySelectorAll<HTMLElement>(selector)].filter(inReach)

const tabStops = (within: ParentNode) => reachable(within, 'input, [tabindex="0"]')

/** Gives lost focus back to its last holder in reach, or else to the screen's title. */
export function recoverFocus() {
  if (document.activeElement && inReach(document.activeElement)) return
  const holder = trail.find(inReach)
  const [title] = holder ? [] : reachable(document, 'h1')
  if (title) title.tabIndex = -1
  const next = holder ?? title
  next?.focus({ preventScroll: true })
}

export function focusScreen(screen: unknown) {
  if (!(screen instanceof HTMLElement)) return
  screen.inert = false
  // The bars outlive every screen, and would otherwise take focus from this one.
  trail = trail.filter((held) => held === document.activeElement || !held.closest('nav'))
  // A frame later, so that measuring never lays the new screen out twice.
  if (trail.length > 0) requestAnimationFrame(() => setTimeout(recoverFocus))
  // A tab that is left is only covered, so Tab would still reach its controls.
  return () => void (screen.inert = true)
}

/** Moves focus into a sheet, unless one of its fields has taken it. */
export function enterSheet(sheet: HTMLElement) {
  if (!sheet.contains(document.activeElement)) tabStops(sheet)[0]?.focus({ preventScroll: true })
}

/** Makes Tab go round, from the last control in reach to the first, and back with Shift. */
export function wrapTab(event: KeyboardEvent) {
  const stops = event.shiftKey ? tabStops(document).reverse() : tabStops(document)
  if (document.activeElement !== stops.at(-1)) return
  event.preventDefault()
  stops[0]?.focus()
}

/** Moves from one radio or tab to its neighbour, which a radio also chooses. */
export function stepThroughGroup(option: Element, step: number) {
  const group = option.closest('[role="radiogroup"], [role="tablist"]')
  const options = group ? reachable(group, '[role="radio"], [role="tab"]') : []
  const index = options.findIndex((each) => each === option)
  const next = index < 0 ? undefined : options.at((index + step) % options.length)
  next?.focus()
  if (next?.role === 'radio') next.click()
  return next !== undefined
}
