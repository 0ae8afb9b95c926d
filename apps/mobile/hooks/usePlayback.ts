import type { Meditation } from "@stillmere/shared/schemas";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import { findCaptionText } from "../domain/meditate/captions";
import { getAvailability } from "../domain/meditate/meditation";
import {
  isInProgress,
  type Playback,
  type PlaybackPhase,
} from "../domain/meditate/playback";
import type { SleepTimerMinutes } from "../domain/meditate/sleepTimer";
import { runInBackground } from "../services/errorReporting";
import { getPlaybackConditions } from "../services/meditate/availability";
import { readCaptions } from "../services/meditate/mediaFiles";
import {
  pausePlayback,
  seekPlayback,
  setSleepTimer,
  skipPlayback,
  stopPlayback,
} from "../services/meditate/playbackControls";
import { startPlayback } from "../services/meditate/startPlayback";
import { skipSubscription } from "./externalStore";
import { useLifecycleState } from "./useDevice";
import { useOpenPaywall } from "./usePaywall";

interface PlaybackControls {
  play: (meditation: Meditation) => void;
  pause: () => void;
  stop: () => void;
  seekTo: (positionSec: number) => void;
  skipBy: (offsetSec: number) => void;
  setSleepTimer: (minutes: SleepTimerMinutes | null) => void;
}

/** Renders twice a second while audio plays. Prefer `usePlaybackPhase` where it suffices. */
export function usePlayback(): Playback | null {
  const store = useAccount().stores.playback;
  // In the background, Android queues view updates, and a soundscape can play all night.
  const isInBackground = useLifecycleState() === "background";
  return useSyncExternalStore(
    isInBackground ? skipSubscription : store.subscribe,
    () => store.getState().playback,
  );
}

/** Undefined unless `meditationId` is the current meditation. */
export function usePlaybackPhase(meditationId: string): PlaybackPhase | undefined {
  return useStore(useAccount().stores.playback, ({ playback }) =>
    playback?.meditation.id === meditationId ? playback.phase : undefined,
  );
}

/** The meditation that is loading, playing or paused. */
export function useMeditationInProgress(): Meditation | null {
  return useStore(useAccount().stores.playback, ({ playback }) =>
    playback && isInProgress(playback.phase) ? playback.meditation : null,
  );
}

export function usePlaybackControls(): PlaybackControls {
  const account = useAccount();
  const { runtime } = account;
  return {
    play: (meditation) => runInBackground(runtime, startPlayback(account, meditation)),
    pause: () => pausePlayback(account),
    stop: () => stopPlayback(account),
    seekTo: (positionSec) => runInBackground(runtime, seekPlayback(account, positionSec)),
    skipBy: (offsetSec) => runInBackground(runtime, skipPlayback(account, offsetSec)),
    setSleepTimer: (minutes) => setSleepTimer(account, minutes),
  };
}

/**
 * Plays `meditation` and shows the Player, by way of the Paywall if it is locked. The Player
 * route starts nothing itself, so a link or a restored screen never makes a sound.
 */
export function useOpenMeditation(meditation: Meditation): () => void {
  const account = useAccount();
  const router = useRouter();
  const openPaywall = useOpenPaywall();
  const controls = usePlaybackControls();
  const phase = usePlaybackPhase(meditation.id);

  function openPlayer(): void {
    controls.play(meditation);
    router.navigate(`/player/${meditation.id}`);
  }

  return () => {
    const isLocked =
      getAvailability(meditation, getPlaybackConditions(account)) === "locked";
    if (isLocked && !isInProgress(phase)) openPaywall(openPlayer);
    else openPlayer();
  };
}

export function useCaptionText(): string | null {
  const account = useAccount();
  const playback = usePlayback();
  const fileName = playback?.captionsFileName;
  const { data: cues } = useQuery({
    queryKey: ["captions", fileName],
    queryFn: fileName ? () => readCaptions(account, fileName) : skipToken,
  });
  return cues && playback ? findCaptionText(cues, playback.positionSec) : null;
}
