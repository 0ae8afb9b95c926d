import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { FadeIn } from "../../components/ui/FadeIn";
import { NightScene } from "../../components/ui/NightScene";
import { SPACING } from "../../constants/tokens";

export default function WelcomeScreen(): ReactNode {
  const router = useRouter();
  return (
    <NightScene artwork="welcome" foreground={<View style={styles.scene} />}>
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
        <AppText variant="caption" color="textMuted" align="center" style={styles.notice}>
          Stillmere is for reflection. It is not medical care and does not diagnose or
          treat anything.
        </AppText>
      </FadeIn>
    </NightScene>
  );
}

const styles = StyleSheet.create({
  scene: { minHeight: 180 },
  content: { gap: 10 },
  tagline: {
    alignSelf: "center",
    maxWidth: 280,
    marginBottom: SPACING.md,
    fontSize: 18,
    lineHeight: 26,
  },
  notice: { alignSelf: "center", maxWidth: 300, marginTop: SPACING.xs },
});
