/** The server's button in each of its states. An antenna, so that it never looks like a flag. */
export const SERVER_SWITCH = {
  off: { label: 'Start Server', glyph: 'settings-input-antenna' },
  starting: { label: 'Start Server', glyph: 'settings-input-antenna' },
  on: { label: 'Stop Server', glyph: 'portable-wifi-off' },
} as const
