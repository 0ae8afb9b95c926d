import type { ReactNode } from "react";
import { View } from "react-native";
import { COMPACT_MAX_FONT_SCALE, RADIUS, SIZES, SPACING } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { type Mood, MOOD_LABELS, MOODS } from "../../domain/companion/mood";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FadeIn } from "../ui/FadeIn";
import { Icon, type IconName } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";
import { SectionTitle } from "../ui/Section";
import { TextLink } from "../ui/TextLink";

export const MOOD_ICONS = {
  1: "thunderstorm",
  2: "rainy",
  3: "cloud",
  4: "partly-sunny",
  5: "sunny",
} as const satisfies Record<Mood, IconName>;

interface MoodPickerProps {
  selectedMood: Mood | null;
  onSelect: (mood: Mood | null) => void;
}

export function MoodPicker({ selectedMood, onSelect }: MoodPickerProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { haptics } = useDependencies();

  function handleSelect(mood: Mood): void {
    haptics.playSelection();
    onSelect(mood);
  }

  return (
    <FadeIn>
      <Card style={styles.card}>
        <View style={styles.header}>
          <SectionTitle
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            How are you feeling?
          </SectionTitle>
          <TextLink
            label={selectedMood ? "Clear" : "Skip"}
            onPress={() => onSelect(null)}
          />
        </View>
        <View role="radiogroup" aria-label="Mood" style={styles.options}>
          {MOODS.map((mood) => {
            const isSelected = mood === selectedMood;
            const colorRole = isSelected ? "primary" : "textMuted";
            const icon = MOOD_ICONS[mood];
            return (
              <PressableScale
                key={mood}
                role="radio"
                aria-label={MOOD_LABELS[mood]}
                aria-checked={isSelected}
                onPress={() => handleSelect(mood)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  color={colors[colorRole]}
                  size={24}
                />
                <AppText
                  variant="badge"
                  color={colorRole}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {MOOD_LABELS[mood]}
                </AppText>
              </PressableScale>
            );
          })}
        </View>
      </Card>
    </FadeIn>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.sm, paddingTop: 0 },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.sm },
  title: { flex: 1 },
  options: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
