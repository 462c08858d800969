// The card's bundled fonts. None is read until a screen shows it.
import { Alegreya_500Medium } from '@expo-google-fonts/alegreya/500Medium'
import { Alegreya_800ExtraBold } from '@expo-google-fonts/alegreya/800ExtraBold'
import { ChakraPetch_500Medium } from '@expo-google-fonts/chakra-petch/500Medium'
import { ChakraPetch_700Bold } from '@expo-google-fonts/chakra-petch/700Bold'
import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { IMFellEnglish_400Regular } from '@expo-google-fonts/im-fell-english/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular'
import { PlayfairDisplay_500Medium } from '@expo-google-fonts/playfair-display/500Medium'
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold'
import { UncialAntiqua_400Regular } from '@expo-google-fonts/uncial-antiqua/400Regular'
import { loadAsync } from 'expo-font'
import { useLoaded } from '../useLoaded'

/** After a change here, run `npm run card-assets` to measure the letters again. */
const FONTS = {
  Alegreya_500Medium,
  Alegreya_800ExtraBold,
  ChakraPetch_500Medium,
  ChakraPetch_700Bold,
  Cinzel_700Bold,
  Fraunces_600SemiBold,
  IMFellEnglish_400Regular,
  Inter_500Medium,
  LibreBaskerville_400Regular,
  PlayfairDisplay_500Medium,
  PlayfairDisplay_700Bold,
  UncialAntiqua_400Regular,
}

export type Face = keyof typeof FONTS

/** Text drawn before its font is ready keeps the wrong one on a phone, so wait for `ready`. */
export function useFaces(faces: readonly Face[]) {
  const wanted = [...new Set(faces)].sort()
  return useLoaded(wanted.join(), () =>
    loadAsync(Object.fromEntries(wanted.map((face) => [face, FONTS[face]]))),
  )
}
