import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { usePreferencesFormContext } from "../../hooks/usePreferencesForm";
import { InlineError } from "../ui/InlineError";
import { PageHeading } from "../ui/PageHeading";
import { HourStepper } from "./HourStepper";

export function RhythmEditor(): ReactNode {
  const { control } = usePreferencesFormContext();
  const wakeHour = useController({
    control,
    name: "wakeHour",
    rules: { deps: "sleepHour" },
  });
  const sleepHour = useController({ control, name: "sleepHour" });
  const errorMessage = sleepHour.fieldState.error?.message;

  return (
    <>
      <PageHeading
        title="Your daily rhythm"
        description="So that suggestions arrive at the right hour."
      />
      <View style={styles.steppers}>
        <HourStepper
          label="I usually wake at"
          earlierLabel="Wake an hour earlier"
          laterLabel="Wake an hour later"
          artwork="homeMorning"
          hour={wakeHour.field.value}
          onChange={wakeHour.field.onChange}
        />
        <HourStepper
          label="I usually sleep at"
          earlierLabel="Sleep an hour earlier"
          laterLabel="Sleep an hour later"
          artwork="homeSleep"
          hour={sleepHour.field.value}
          onChange={sleepHour.field.onChange}
        />
        {errorMessage !== undefined && <InlineError message={errorMessage} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { gap: SPACING.md },
});
