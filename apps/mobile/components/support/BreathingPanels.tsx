import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { formatDuration } from "../../domain/dateFormat";
import {
  BREATH_DURATION_SEC,
  BREATHING_DURATIONS_MIN,
  type BreathPhase,
  PHASE_DURATIONS_SEC,
  PHASE_LABELS,
} from "../../domain/support/breathing";
import { formatCount } from "../../domain/text";
import type { BreathingSession } from "../../hooks/useBreathingSession";
import { AppText } from "../ui/AppText";
import { ArtworkChip } from "../ui/ArtworkChip";
import { Button } from "../ui/Button";
import { CenteredHeading } from "../ui/CenteredHeading";
import { ChipGroup } from "../ui/Chip";
import { FadeIn } from "../ui/FadeIn";
import { ProgressBar } from "../ui/ProgressBar";
import { ScreenWakeLock } from "../ui/ScreenWakeLock";

const PHASE_HINTS: Record<BreathPhase, string> = {
  inhale: "Gently, through your nose",
  exhale: "Slowly. Let your shoulders drop",
};

interface ReadyPanelProps {
  durationMin: number;
  onSelectDuration: (durationMin: number) => void;
  onStart: () => void;
}

export function ReadyPanel({
  durationMin,
  onSelectDuration,
  onStart,
}: ReadyPanelProps): ReactNode {
  const { inhale, exhale } = PHASE_DURATIONS_SEC;
  return (
    <Panel
      title="Breathe"
      message={`Follow the moon: in for ${inhale}, out for ${exhale}.\nOnly as deep as feels easy.`}
    >
      <ChipGroup role="radiogroup" aria-label="Length" style={styles.durations}>
        {BREATHING_DURATIONS_MIN.map((minutes) => (
          <ArtworkChip
            key={minutes}
            role="radio"
            label={`${minutes} min`}
            accessibilityLabel={formatCount(minutes, "minute")}
            isSelected={minutes === durationMin}
            onPress={() => onSelectDuration(minutes)}
          />
        ))}
      </ChipGroup>
      <Button label="Begin" variant="moonlight" onPress={onStart} />
    </Panel>
  );
}

interface ActivePanelProps {
  session: BreathingSession;
}

export function ActivePanel({ session }: ActivePanelProps): ReactNode {
  const { position, elapsedSec, durationSec } = session;
  return (
    <Panel
      title={position ? PHASE_LABELS[position.phase] : "Paused"}
      message={position ? PHASE_HINTS[position.phase] : "Carry on when you're ready"}
    >
      {position && <ScreenWakeLock tag="breathing" />}
      <View style={styles.progress}>
        <ProgressBar label="Breathing progress" fraction={elapsedSec / durationSec} />
        <AppText variant="caption" color="textMuted" align="center">
          {formatDuration(durationSec - elapsedSec)} left
        </AppText>
      </View>
      {position ? (
        <Button
          label="Pause"
          icon="pause"
          variant="translucent"
          onPress={session.pause}
        />
      ) : (
        <Button label="Resume" icon="play" variant="moonlight" onPress={session.start} />
      )}
    </Panel>
  );
}

interface FinishedPanelProps extends ActivePanelProps {
  onClose: () => void;
}

export function FinishedPanel({ session, onClose }: FinishedPanelProps): ReactNode {
  const breathCount = session.durationSec / BREATH_DURATION_SEC;
  return (
    <Panel
      title="Take your time"
      message={`That was ${breathCount} slow breaths.\nNotice how you feel now.`}
    >
      <View style={styles.finishedActions}>
        <Button label="Done" variant="moonlight" onPress={onClose} />
        <Button label="Breathe again" variant="plain" onPress={session.reset} />
      </View>
    </Panel>
  );
}

interface PanelProps {
  title: string;
  message: string;
  children: ReactNode;
}

function Panel({ title, message, children }: PanelProps): ReactNode {
  return (
    <FadeIn style={styles.panel}>
      <CenteredHeading title={title} titleVariant="display" message={message} />
      <View style={styles.controls}>{children}</View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // All panels share one height, so the artwork above them keeps its size.
  panel: { minHeight: 224, justifyContent: "space-between", gap: SPACING.lg },
  controls: { gap: SPACING.lg },
  durations: { justifyContent: "center" },
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xxxl },
  finishedActions: { gap: SPACING.xs },
});
