// Starts SQLite's worker, which gets ready while the browser reads the screens' scripts.
import 'expo-sqlite'

// By then those scripts have run: scripts/page.mjs puts them in the page.
addEventListener('DOMContentLoaded', () => void import('expo-router/entry'))
