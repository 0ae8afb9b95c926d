import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { Icon } from "./Icon";

interface SelectionIndicatorProps {
  isSelected: boolean;
}

/** A decorative check mark. The control around it carries the role and the state. */
export function SelectionIndicator({ isSelected }: SelectionIndicatorProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selectedCircle]}>
      {isSelected && <Icon name="checkmark" color={colors.onPrimary} size={16} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
