import type { ReactNode } from "react";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";
import { getButtonColors } from "../ui/Button";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";

/** With less width at the default text size, the icon moves below the text. */
const TEXT_MIN_WIDTH = 120;

interface ActionCardProps {
  overline: string;
  title: string;
  details: string[];
  icon: "play" | "leaf" | "lock-closed" | "cloud-offline";
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A card that proposes one session. The whole card is the button. */
export function ActionCard({
  overline,
  title,
  details,
  icon,
  onPress,
  style,
}: ActionCardProps): ReactNode {
  const { content, container } = getButtonColors("primary", useColors());
  const { fontScale } = useWindowDimensions();
  return (
    <PressableCard
      aria-label={[overline, title, ...details].join(", ")}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <View style={[styles.text, { flexBasis: TEXT_MIN_WIDTH * fontScale }]}>
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {details.join(" · ")}
        </AppText>
      </View>
      <View style={[styles.icon, container, icon === "play" && styles.playIcon]}>
        <Icon name={icon} color={content} size={22} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.md,
    padding: 18,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  icon: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  // Centres the triangle optically.
  playIcon: { paddingLeft: 3 },
});
