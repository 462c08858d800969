// The screens are scripts of their own, which have run by then: see scripts/page.mjs.
addEventListener('DOMContentLoaded', () => void import('expo-router/entry'))
