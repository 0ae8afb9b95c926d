import { type ReactNode, useState } from "react";
import { BREATHING_DURATIONS_MIN } from "../../domain/support/breathing";
import { useBreathingSession } from "../../hooks/useBreathingSession";
import { NavigationBar } from "../ui/NavigationBar";
import { NightScene } from "../ui/NightScene";
import { BreathingMoon } from "./BreathingMoon";
import { ActivePanel, FinishedPanel, ReadyPanel } from "./BreathingPanels";

interface BreathingExerciseProps {
  onClose: () => void;
}

export function BreathingExercise({ onClose }: BreathingExerciseProps): ReactNode {
  const [durationMin, setDurationMin] = useState<number>(BREATHING_DURATIONS_MIN[0]);
  const session = useBreathingSession(durationMin * 60);
  const { status } = session;

  return (
    <NightScene
      artwork="lanterns"
      foreground={
        <>
          <NavigationBar isOverArtwork dismissKind="close" onDismiss={onClose} />
          <BreathingMoon position={session.position} />
        </>
      }
    >
      {status === "ready" && (
        <ReadyPanel
          durationMin={durationMin}
          onSelectDuration={setDurationMin}
          onStart={session.start}
        />
      )}
      {(status === "running" || status === "paused") && <ActivePanel session={session} />}
      {status === "finished" && <FinishedPanel session={session} onClose={onClose} />}
    </NightScene>
  );
}
