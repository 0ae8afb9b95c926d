import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { COLOR_MODES } from "../../domain/appearance";
import { Card } from "../ui/Card";
import { IconRadio } from "../ui/IconRadio";
import { COLOR_MODE_LABELS, type ColorMode } from "./appearanceLabels";

const ICONS = { system: "phone-portrait", light: "sunny", dark: "moon" } as const;

interface ColorModePickerProps {
  selectedMode: ColorMode;
  onSelect: (mode: ColorMode) => void;
}

export function ColorModePicker({
  selectedMode,
  onSelect,
}: ColorModePickerProps): ReactNode {
  return (
    <Card role="radiogroup" aria-label="Light or dark" style={styles.picker}>
      {COLOR_MODES.map((mode) => (
        <IconRadio
          key={mode}
          label={COLOR_MODE_LABELS[mode]}
          icon={`${ICONS[mode]}-outline`}
          selectedIcon={ICONS[mode]}
          isSelected={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={styles.option}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", padding: SPACING.xs },
  option: { flexBasis: 0, borderRadius: RADIUS.button },
});
