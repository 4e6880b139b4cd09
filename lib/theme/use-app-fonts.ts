import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'

/** Returns true once loading has settled; after a failure the system font stands in. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
    ...Ionicons.font,
  })
  return isLoaded || error !== null
}
