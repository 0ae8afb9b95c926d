import Ionicons from "@expo/vector-icons/Ionicons";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useRetryStartup, useSessionStatus } from "../../hooks/useSession";
import { LoadErrorState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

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
  const retryStartup = useRetryStartup();
  const isLoading = status === "starting" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === "ready") return children;
  return (
    <ScrollScreen>
      <LoadErrorState
        message="Stillmere couldn't open your writing. It is still on this phone. Check that there is free space, then try again."
        onRetry={retryStartup}
      />
    </ScrollScreen>
  );
}
