// TODO(SESSIONS)
export function SessionControl(_props: { boardId: string }) {
  return null
}
