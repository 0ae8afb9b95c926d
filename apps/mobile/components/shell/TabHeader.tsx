import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COMPACT_MAX_FONT_SCALE, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";

interface TabHeaderProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
