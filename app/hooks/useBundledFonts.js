import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { useFonts } from "expo-font";

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Ionicons,
};

/** Returns true once loading has settled; a failure must not block launch. */
export default function useBundledFonts() {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || Boolean(error);
}
