import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ARTWORK } from "../../constants/artwork";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";
import { ArtworkBackdrop } from "../ui/ArtworkBackdrop";
import { FadeIn } from "../ui/FadeIn";
import { Icon, type IconName } from "../ui/Icon";
import { NavigationBar } from "../ui/NavigationBar";
import { Screen } from "../ui/Screen";

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: "chatbubble-ellipses", text: "Talk for as long as you need" },
  { icon: "moon", text: "A reflection for every dream" },
  { icon: "leaf", text: "Every session and soundscape" },
];

interface PaywallLayoutProps {
  children: ReactNode;
}

/** The artwork takes the height that the content leaves free. */
export function PaywallLayout({ children }: PaywallLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Screen isFullBleed>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.grow, { paddingBottom: insets.bottom }]}
      >
        <View
          style={[styles.grow, { paddingTop: insets.top, paddingBottom: SPACING.xl }]}
        >
          <ArtworkBackdrop
            source={ARTWORK.lanterns}
            height="100%"
            fadeColor={colors.background}
          />
          <NavigationBar dismissKind="close" isOverArtwork />
        </View>
        <FadeIn entrance="screen" style={styles.content}>
          <View style={styles.summary}>
            <AppText role="heading" variant="title">
              Stillmere Unlimited
            </AppText>
            {BENEFITS.map(({ icon, text }) => (
              <View key={icon} style={styles.benefit}>
                <Icon name={icon} color={colors.primary} size={18} />
                <AppText style={styles.benefitText}>{text}</AppText>
              </View>
            ))}
          </View>
          {children}
        </FadeIn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  summary: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  benefitText: { flex: 1 },
});
