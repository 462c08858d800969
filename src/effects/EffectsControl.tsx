// TODO(EFFECTS)
export function EffectsControl(_props: { boardId: string }) {
  return null
}
