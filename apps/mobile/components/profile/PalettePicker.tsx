import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import type { ArtworkName } from "../../constants/artwork";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../constants/tokens";
import { PaletteContext, useColors } from "../../context/PaletteContext";
import { PALETTE_NAMES, type PaletteName } from "../../domain/appearance";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import { SelectionIndicator } from "../ui/SelectionIndicator";
import { PALETTE_LABELS } from "./appearanceLabels";
import { PalettePreview } from "./PalettePreview";

const PALETTE_ARTWORK: Record<PaletteName, ArtworkName> = {
  lake: "homeFocus",
  heather: "island",
  ember: "homeUnwind",
  fern: "stones",
};

interface PalettePickerProps {
  onSelect: (name: PaletteName) => void;
}

export function PalettePicker({ onSelect }: PalettePickerProps): ReactNode {
  const colors = useColors();
  const { name: selectedName, scheme } = use(PaletteContext);
  return (
    <View role="radiogroup" aria-label="Palette" style={styles.grid}>
      {PALETTE_NAMES.map((name) => {
        const isSelected = name === selectedName;
        return (
          <PressableCard
            key={name}
            role="radio"
            aria-label={PALETTE_LABELS[name]}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={[
              styles.option,
              isSelected && [styles.selectedOption, { borderColor: colors.primary }],
            ]}
          >
            <PaletteContext value={{ name, scheme }}>
              <PalettePreview artwork={PALETTE_ARTWORK[name]} />
            </PaletteContext>
            <View style={styles.caption}>
              <AppText
                variant="bodyStrong"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {PALETTE_LABELS[name]}
              </AppText>
              <SelectionIndicator isSelected={isSelected} />
            </View>
          </PressableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  option: { flexBasis: "40%", flexGrow: 1, padding: 6 },
  selectedOption: { padding: 5, borderWidth: 2 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
