// TODO(EFFECTS)
export const roomName = (effectId: string | null): string | null => effectId
