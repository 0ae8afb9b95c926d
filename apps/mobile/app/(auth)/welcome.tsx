import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/ui/AppText";
import { ArtworkBackdrop } from "../../components/ui/ArtworkBackdrop";
import { Button } from "../../components/ui/Button";
import { DarkScheme } from "../../components/ui/DarkScheme";
import { FadeIn } from "../../components/ui/FadeIn";
import { Screen } from "../../components/ui/Screen";
import { ARTWORK } from "../../constants/artwork";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";

export default function WelcomeScreen(): ReactNode {
  const router = useRouter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <DarkScheme>
      <Screen isFullBleed style={styles.screen}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
        >
          <View style={styles.scene}>
            <ArtworkBackdrop
              source={ARTWORK.welcome}
              height="108%"
              fadeColor={ARTWORK_COLORS.night}
              fadeStart={0.7}
            />
          </View>
          <FadeIn entrance="screen" style={styles.content}>
            <AppText role="heading" variant="display" align="center">
              Stillmere
            </AppText>
            <AppText align="center" style={styles.tagline}>
              A quiet place to reflect, explore your dreams and rest.
            </AppText>
            <Button
              label="Create an account"
              variant="moonlight"
              onPress={() => router.navigate("/sign-up")}
            />
            <Button
              label="Sign in"
              variant="translucent"
              onPress={() => router.navigate("/sign-in")}
            />
            <AppText
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.notice}
            >
              Stillmere is for reflection. It is not medical care and does not diagnose or
              treat anything.
            </AppText>
          </FadeIn>
        </ScrollView>
      </Screen>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: ARTWORK_COLORS.night },
  scrollContent: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 200 },
  content: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  tagline: {
    alignSelf: "center",
    maxWidth: 280,
    marginBottom: SPACING.md,
    fontSize: 18,
    lineHeight: 26,
  },
  notice: { alignSelf: "center", maxWidth: 300, marginTop: SPACING.xs },
});
