import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ARTWORK } from "../../constants/artwork";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SPACING } from "../../constants/tokens";
import { formatGreeting } from "../../domain/profile/greeting";
import { DEFAULT_PREFERENCES } from "../../domain/profile/profile";
import { AppText } from "../ui/AppText";

interface GreetingPreviewProps {
  displayName: string;
}

export function GreetingPreview({ displayName }: GreetingPreviewProps): ReactNode {
  const preferences = { ...DEFAULT_PREFERENCES, displayName };
  return (
    <View aria-hidden style={styles.preview}>
      <Image
        source={ARTWORK.homeMorning}
        contentPosition={{ top: "38%" }}
        style={StyleSheet.absoluteFill}
      />
      <AppText
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.greeting}
      >
        {formatGreeting(preferences.wakeHour, preferences)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 2.1, borderRadius: RADIUS.card, overflow: "hidden" },
  greeting: { margin: SPACING.lg, color: ARTWORK_COLORS.darkText },
});
