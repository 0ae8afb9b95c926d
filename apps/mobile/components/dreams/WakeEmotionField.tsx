import { WakeEmotion } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { EMOTION_COLORS } from "../../constants/palettes";
import { WAKE_EMOTION_LABELS } from "../../domain/dreams/dream";
import type { DreamForm } from "../../hooks/useDreamEditor";
import { Chip, ChipGroup } from "../ui/Chip";
import { Section } from "../ui/Section";
import { EMOTION_ICONS } from "./emotionIcons";

const LABEL = "On waking I felt";

interface WakeEmotionFieldProps {
  control: DreamForm["control"];
}

export function WakeEmotionField({ control }: WakeEmotionFieldProps): ReactNode {
  const { field } = useController({ control, name: "wakeEmotion" });
  return (
    <Section title={LABEL}>
      <ChipGroup role="radiogroup" aria-label={LABEL}>
        {WakeEmotion.options.map((emotion) => (
          <Chip
            key={emotion}
            role="radio"
            label={WAKE_EMOTION_LABELS[emotion]}
            icon={EMOTION_ICONS[emotion]}
            iconColor={EMOTION_COLORS[emotion]}
            isSelected={emotion === field.value}
            onPress={() => field.onChange(emotion)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
