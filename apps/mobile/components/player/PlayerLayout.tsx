import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ARTWORK } from "../../constants/artwork";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useArtworkUri } from "../../hooks/useCatalogue";
import { Screen } from "../ui/Screen";
import { getScrimColor, getScrimGradient, PANEL_SCRIM_OPACITY } from "./scrim";

/** The artwork ends near the top of the controls, so that they do not hide its subject. */
const TYPICAL_PANEL_HEIGHT = 340;

const STATUS_BAR_GRADIENT = getScrimGradient(0.62, 0);
const FADE_GRADIENT = getScrimGradient(0, PANEL_SCRIM_OPACITY);
const PANEL_GRADIENT = [getScrimColor(PANEL_SCRIM_OPACITY), getScrimColor(0.96)] as const;

interface PlayerLayoutProps {
  meditationId: string;
  header: ReactNode;
  /** Drawn over the artwork, just above `children`. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Full-screen artwork that darkens beneath `children`, however tall they are. */
export function PlayerLayout({
  meditationId,
  header,
  overlay,
  children,
}: PlayerLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const uri = useArtworkUri(meditationId);
  const source = uri ? { uri } : ARTWORK.homeSleep;
  const windowHeight = useWindowDimensions().height;
  const height = Math.max(windowHeight - TYPICAL_PANEL_HEIGHT, windowHeight / 2);
  const paddingBottom = Math.max(insets.bottom, SPACING.md);

  return (
    <Screen isFullBleed>
      <View aria-hidden style={styles.backdrop}>
        <Image source={source} cachePolicy="memory" style={{ height }} />
        <Image
          source={source}
          cachePolicy="memory"
          style={[{ height }, styles.mirrored]}
        />
        <LinearGradient colors={STATUS_BAR_GRADIENT} style={styles.statusBarScrim} />
      </View>
      <ScrollView
        bounces={false}
        overScrollMode="never"
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <View style={styles.scene}>
          <LinearGradient colors={FADE_GRADIENT} style={styles.fade} />
          {header}
          {overlay}
        </View>
        <LinearGradient
          colors={PANEL_GRADIENT}
          locations={[0, 0.6]}
          style={[styles.panel, { paddingBottom }]}
        >
          {children}
        </LinearGradient>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, overflow: "hidden" },
  // Continues the artwork's colours to the bottom edge without a seam.
  mirrored: { marginTop: -1, transform: [{ scaleY: -1 }] },
  statusBarScrim: { position: "absolute", top: 0, left: 0, right: 0, height: "20%" },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, justifyContent: "space-between" },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: "28%" },
  panel: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
