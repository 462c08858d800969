// The numbers that the host, the client and their screens agree on.

export const CODE_LENGTH = 4
export const MOST_CLIENTS = 8
export const TRIES_A_CONNECTION = 3
export const DEVICE_NAME_LIMIT = 40

export const isCode = (text: string) => text.length === CODE_LENGTH && /^\d+$/.test(text)
