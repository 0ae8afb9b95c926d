import { useEffect, useState } from "react";
import { useDependencies, useRuntime } from "../context/RuntimeContext";
import {
  BREATH_DURATION_SEC,
  type BreathPosition,
  getBreathPosition,
  PHASE_LABELS,
} from "../domain/support/breathing";
import { useAnnouncement } from "./useAnnouncement";

const TICK_INTERVAL_MS = 1000;
const FINISHED_CUE = "Finished. Take your time.";

export interface BreathingSession {
  status: "ready" | "running" | "paused" | "finished";
  elapsedSec: number;
  durationSec: number;
  /** Null unless the session is running. */
  position: BreathPosition | null;
  /** Starts the session, or resumes it from the start of the interrupted breath. */
  start: () => void;
  pause: () => void;
  reset: () => void;
}

export function useBreathingSession(durationSec: number): BreathingSession {
  const deviceStore = useRuntime().stores.device;
  const [timerStatus, setTimerStatus] = useState<"ready" | "running" | "paused">("ready");
  const [elapsedSec, setElapsedSec] = useState(0);
  const status = elapsedSec >= durationSec ? "finished" : timerStatus;
  const position = status === "running" ? getBreathPosition(elapsedSec) : null;

  useCue(status === "finished" ? FINISHED_CUE : position && PHASE_LABELS[position.phase]);

  useEffect(() => {
    if (status !== "running") return;
    const timer = setInterval(
      () => setElapsedSec((seconds) => seconds + 1),
      TICK_INTERVAL_MS,
    );
    const unsubscribe = deviceStore.subscribe(({ lifecycleState }) => {
      if (lifecycleState !== "active") setTimerStatus("paused");
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [deviceStore, status]);

  return {
    status,
    elapsedSec,
    durationSec,
    position,
    start() {
      setElapsedSec(elapsedSec - (elapsedSec % BREATH_DURATION_SEC));
      setTimerStatus("running");
    },
    pause: () => setTimerStatus("paused"),
    reset() {
      setElapsedSec(0);
      setTimerStatus("ready");
    },
  };
}

/** Plays a haptic and announces `cue` each time it changes. */
function useCue(cue: string | null): void {
  const { haptics } = useDependencies();
  useAnnouncement(cue);
  useEffect(() => {
    if (cue !== null) haptics.playImpact();
  }, [cue, haptics]);
}
