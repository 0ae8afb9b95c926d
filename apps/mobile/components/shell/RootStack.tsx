import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOptionalAccount } from "../../context/AccountContext";
import { useIsAnySheetOpen } from "../../hooks/useOverlays";
import { useHasProfile } from "../../hooks/useProfile";
import { useStackOptions } from "../../hooks/useStackOptions";

const PUSHED_ROUTES = [
  "conversation/[id]",
  "dream/[id]",
  "downloads",
  "memory",
  "patterns",
  "search",
  "settings",
  "support-plan",
];

// These are not native modals, which iOS would draw above the sheets and the passcode screen.
const SLIDE_UP_ROUTES = [
  "breathe",
  "dream/edit",
  "paywall",
  "player/[id]",
  "reauthenticate",
];

export function RootStack(): ReactNode {
  const isSignedIn = useOptionalAccount() !== null;
  const hasProfile = useHasProfile();
  const isAnySheetOpen = useIsAnySheetOpen();
  const pushOptions = useStackOptions("default");
  const fadeOptions = useStackOptions("fade");
  const slideUpOptions = {
    ...useStackOptions("slide_from_bottom"),
    // On iOS 26, the default lets a drag on the player's scrubber start the back gesture.
    fullScreenGestureEnabled: false,
  };

  const signedInRoute = hasProfile ? "/" : "/name";
  const entryRoute = isSignedIn ? signedInRoute : "/welcome";

  return (
    <View aria-hidden={isAnySheetOpen} collapsable={false} style={styles.container}>
      <Stack screenOptions={pushOptions}>
        <Stack.Protected guard={hasProfile} redirectTo={entryRoute}>
          <Stack.Screen name="(tabs)" options={fadeOptions} />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {SLIDE_UP_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={slideUpOptions} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProfile} redirectTo={entryRoute}>
          <Stack.Screen name="(onboarding)" options={fadeOptions} />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn} redirectTo={entryRoute}>
          <Stack.Screen name="restore" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn} redirectTo={entryRoute}>
          <Stack.Screen name="(auth)" options={fadeOptions} />
        </Stack.Protected>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
