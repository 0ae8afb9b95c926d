import { Intention } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { ArtworkName } from "../../constants/artwork";
import { SPACING } from "../../constants/tokens";
import { INTENTION_LABELS, toggleIntention } from "../../domain/profile/profile";
import { usePreferencesFormContext } from "../../hooks/usePreferencesForm";
import { PageHeading } from "../ui/PageHeading";
import { SelectableCard } from "../ui/SelectableCard";
import { ArtworkTile } from "./ArtworkTile";

const INTENTION_DETAILS: Record<
  Intention,
  { description: string; artwork: ArtworkName }
> = {
  calm: { description: "Settle a busy mind", artwork: "waves" },
  sleep: { description: "Let go of the day and rest", artwork: "fullMoon" },
  focus: { description: "Come back to one thing", artwork: "stones" },
  self_understanding: {
    description: "Notice feelings, dreams and patterns",
    artwork: "island",
  },
};

export function IntentionsEditor(): ReactNode {
  const { control } = usePreferencesFormContext();
  const { field } = useController({ control, name: "intentions" });
  return (
    <>
      <PageHeading
        title="What brings you here?"
        description="Choose any that feel true. You can change them later."
      />
      <View style={styles.options}>
        {Intention.options.map((intention) => (
          <SelectableCard
            key={intention}
            role="checkbox"
            title={INTENTION_LABELS[intention]}
            description={INTENTION_DETAILS[intention].description}
            leading={<ArtworkTile artwork={INTENTION_DETAILS[intention].artwork} />}
            isSelected={field.value.includes(intention)}
            onPress={() => field.onChange(toggleIntention(field.value, intention))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
