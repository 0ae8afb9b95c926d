import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ARTWORK, type ArtworkName } from "../../constants/artwork";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { ArtworkBackdrop } from "./ArtworkBackdrop";
import { DarkScheme } from "./DarkScheme";
import { Screen } from "./Screen";

interface NightSceneProps {
  artwork: ArtworkName;
  /** Drawn over the artwork. */
  foreground?: ReactNode;
  children?: ReactNode;
}

/** An always dark screen. The artwork takes the height that `children` leave above them. */
export function NightScene({
  artwork,
  foreground,
  children,
}: NightSceneProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <DarkScheme>
      <Screen isFullBleed style={styles.screen}>
        <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
          <View style={[styles.scene, { paddingTop: insets.top }]}>
            <ArtworkBackdrop
              source={ARTWORK[artwork]}
              height="100%"
              contentPosition={{ top: "20%" }}
              fadeStart={0.74}
              fadeColor={ARTWORK_COLORS.night}
            />
            {foreground}
          </View>
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            {children}
          </View>
        </ScrollView>
      </Screen>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: ARTWORK_COLORS.night },
  scrollContent: { flexGrow: 1 },
  scene: { flexGrow: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
