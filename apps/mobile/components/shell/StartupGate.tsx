import Ionicons from "@expo/vector-icons/Ionicons";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useSessionStatus } from "../../hooks/useSession";

const FONT_ASSETS = {
  Nunito_400Regular,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

interface StartupGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the previous session have loaded. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useSessionStatus();
  const isLoading = status === "starting" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return isLoading ? null : children;
}
