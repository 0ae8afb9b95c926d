import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/tokens";
import type { DreamForm } from "../../hooks/useDreamEditor";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { IconTile } from "../ui/IconTile";
import { PressableScale } from "../ui/PressableScale";
import { SelectionIndicator } from "../ui/SelectionIndicator";

const LABEL = "It keeps coming back";

interface RecurringRowProps {
  control: DreamForm["control"];
}

export function RecurringRow({ control }: RecurringRowProps): ReactNode {
  const showsIcon = useHasWidthForDecoration();
  const { value: isChecked, onChange } = useController({
    control,
    name: "recurring",
  }).field;
  return (
    <PressableScale
      role="checkbox"
      aria-label={LABEL}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {showsIcon && <IconTile icon="repeat" size={34} />}
      <AppText variant="bodyMedium" style={styles.label}>
        {LABEL}
      </AppText>
      <SelectionIndicator isSelected={isChecked} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});
