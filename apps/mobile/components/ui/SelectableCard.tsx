import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { PressableCard } from "./Card";
import { SelectionIndicator } from "./SelectionIndicator";

/** Keeps "understanding" on one line of a 320-point window. */
const TITLE_MAX_FONT_SCALE = 1.8;

interface SelectableCardProps {
  role: "checkbox" | "radio";
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  /** A decorative icon or artwork. */
  leading?: ReactNode;
  /** Shown beside the title. */
  badgeLabel?: string;
}

export function SelectableCard({
  role,
  title,
  description,
  isSelected,
  onPress,
  leading,
  badgeLabel,
}: SelectableCardProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDependencies();
  const showsLeading = useHasWidthForDecoration();

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <PressableCard
      role={role}
      aria-checked={isSelected}
      aria-label={[title, description, badgeLabel].filter(Boolean).join(", ")}
      onPress={handlePress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {showsLeading && leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {badgeLabel !== undefined && <Badge label={badgeLabel} tone="accent" />}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <SelectionIndicator isSelected={isSelected} />
    </PressableCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  selectedCard: {
    padding: SPACING.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
}));
