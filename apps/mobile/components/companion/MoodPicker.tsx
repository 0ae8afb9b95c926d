import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../constants/tokens";
import { useDependencies } from "../../context/RuntimeContext";
import { type Mood, MOOD_LABELS, MOODS } from "../../domain/companion/mood";
import { Card } from "../ui/Card";
import { FadeIn } from "../ui/FadeIn";
import type { IconName } from "../ui/Icon";
import { IconRadio } from "../ui/IconRadio";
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
          {MOODS.map((mood) => (
            <IconRadio
              key={mood}
              label={MOOD_LABELS[mood]}
              icon={`${MOOD_ICONS[mood]}-outline`}
              selectedIcon={MOOD_ICONS[mood]}
              isSelected={mood === selectedMood}
              onPress={() => handleSelect(mood)}
            />
          ))}
        </View>
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingTop: 0 },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.sm },
  title: { flex: 1 },
  options: { flexDirection: "row", flexWrap: "wrap" },
});
