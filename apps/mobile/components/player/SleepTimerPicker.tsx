import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatDuration } from "../../domain/dateFormat";
import { SLEEP_TIMER_MINUTES, type SleepTimer } from "../../domain/meditate/sleepTimer";
import { usePlaybackControls } from "../../hooks/usePlayback";
import { AppText } from "../ui/AppText";
import { ArtworkChip } from "../ui/ArtworkChip";
import { ChipGroup } from "../ui/Chip";

interface SleepTimerPickerProps {
  timer: SleepTimer | null;
  isDisabled: boolean;
}

export function SleepTimerPicker({
  timer,
  isDisabled,
}: SleepTimerPickerProps): ReactNode {
  const controls = usePlaybackControls();
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {timer
          ? `Sleep timer · fades out in ${formatDuration(timer.remainingSec)}`
          : "Sleep timer"}
      </AppText>
      <ChipGroup role="radiogroup" aria-label="Sleep timer" style={styles.chips}>
        {[null, ...SLEEP_TIMER_MINUTES].map((minutes) => (
          <ArtworkChip
            key={minutes ?? "off"}
            role="radio"
            label={minutes ? `${minutes} min` : "Off"}
            isSelected={minutes === (timer?.minutes ?? null)}
            isDisabled={isDisabled}
            onPress={() => controls.setSleepTimer(minutes)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: "center", gap: 6 },
});
