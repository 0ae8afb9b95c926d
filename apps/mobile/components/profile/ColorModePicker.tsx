import type { ReactNode } from "react";
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { COLOR_MODES } from "../../domain/appearance";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";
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
  const colors = useColors();
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label="Light or dark" style={styles.picker}>
      {COLOR_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        const colorRole = isSelected ? "primary" : "textMuted";
        return (
          <PressableScale
            key={mode}
            role="radio"
            aria-label={COLOR_MODE_LABELS[mode]}
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={isSelected ? ICONS[mode] : `${ICONS[mode]}-outline`}
              color={colors[colorRole]}
            />
            <AppText
              variant="label"
              color={colorRole}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {COLOR_MODE_LABELS[mode]}
            </AppText>
          </PressableScale>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { flexDirection: "row", padding: SPACING.xs },
  option: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
