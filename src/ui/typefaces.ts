// The interface's bundled fonts.
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { loadAsync } from 'expo-font'

export const loadTypefaces = () =>
  loadAsync({
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    GeistMono_500Medium,
    LibreBaskerville_400Regular,
    ...MaterialIcons.font,
  })
