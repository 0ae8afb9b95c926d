import type { Meditation } from "@stillmere/shared/schemas";
import { isLooping } from "./meditation";
import { advanceSleepTimer, type SleepTimer } from "./sleepTimer";

export const SKIP_INTERVAL_SEC = 15;

const POSITION_TOLERANCE_SEC = 1;
const MIN_LOGGED_SEC = 60;
const CHECKPOINT_INTERVAL_SEC = 10;

export interface PlayerStatus {
  positionSec: number;
  /** 0 until the track has loaded. */
  durationSec: number;
  isPlaying: boolean;
  /** May belong to the previous track, unlike the fields above. */
  didJustFinish: boolean;
  hasFailed: boolean;
}

export type PlaybackPhase = "loading" | "playing" | "paused" | "finished" | "failed";

/** One play of one meditation, however often it loops. */
export interface Playback {
  playId: string;
  meditation: Meditation;
  startedAt: string;
  phase: PlaybackPhase;
  positionSec: number;
  durationSec: number;
  /** When `positionSec` was read. */
  sampledAtMs: number;
  listenedSec: number;
  sleepTimer: SleepTimer | null;
  captionsFileName: string | null;
  errorMessage: string | null;
}

export function createPlayback(
  playId: string,
  meditation: Meditation,
  now: Date,
): Playback {
  return {
    playId,
    meditation,
    startedAt: now.toISOString(),
    phase: "loading",
    positionSec: 0,
    durationSec: meditation.durationSec,
    sampledAtMs: now.getTime(),
    listenedSec: 0,
    sleepTimer: null,
    captionsFileName: null,
    errorMessage: null,
  };
}

export function isTrackLoaded(phase: PlaybackPhase | undefined): boolean {
  return phase === "playing" || phase === "paused";
}

export function isInProgress(phase: PlaybackPhase | undefined): boolean {
  return phase === "loading" || isTrackLoaded(phase);
}

function measurePlayedSec(
  playback: Playback,
  status: PlayerStatus,
  nowMs: number,
): number {
  if (playback.phase !== "playing") return 0;

  const elapsedSec = Math.max(0, nowMs - playback.sampledAtMs) / 1000;
  const offsetSec = status.positionSec - playback.positionSec;
  const hasWrapped = offsetSec < 0 && isLooping(playback.meditation);
  const deltaSec = hasWrapped ? offsetSec + playback.durationSec : offsetSec;
  const isSeek = deltaSec < 0 || deltaSec > elapsedSec + POSITION_TOLERANCE_SEC;
  // After a seek, only the audio between the previous status and the seek counts.
  return isSeek ? Math.min(elapsedSec, POSITION_TOLERANCE_SEC) : deltaSec;
}

function hasTrackEnded(status: PlayerStatus): boolean {
  const { positionSec, durationSec, didJustFinish, isPlaying } = status;
  const isAtEnd = durationSec > 0 && positionSec >= durationSec - POSITION_TOLERANCE_SEC;
  // iOS sends `didJustFinish` for playing to the end, but not for seeking to it while paused.
  return isAtEnd && (didJustFinish || !isPlaying);
}

function getPhase(
  meditation: Meditation,
  status: PlayerStatus,
  sleepTimer: SleepTimer | null,
): PlaybackPhase {
  if (status.hasFailed) return "failed";
  if (sleepTimer?.remainingSec === 0) return "finished";
  if (!isLooping(meditation) && hasTrackEnded(status)) return "finished";
  return status.isPlaying ? "playing" : "paused";
}

export function applyPlayerStatus(
  playback: Playback,
  status: PlayerStatus,
  nowMs: number,
): Playback {
  const playedSec = measurePlayedSec(playback, status, nowMs);
  const sleepTimer =
    playback.sleepTimer && advanceSleepTimer(playback.sleepTimer, playedSec);
  return {
    ...playback,
    phase: getPhase(playback.meditation, status, sleepTimer),
    positionSec: status.positionSec,
    durationSec: status.durationSec > 0 ? status.durationSec : playback.durationSec,
    sampledAtMs: nowMs,
    listenedSec: playback.listenedSec + playedSec,
    sleepTimer,
  };
}

/** Moves the position ahead of the player's next status, which alone changes the phase. */
export function applySeek(
  playback: Playback,
  positionSec: number,
  nowMs: number,
): Playback {
  const status = {
    positionSec,
    durationSec: playback.durationSec,
    isPlaying: playback.phase === "playing",
    didJustFinish: false,
    hasFailed: false,
  };
  return { ...applyPlayerStatus(playback, status, nowMs), phase: playback.phase };
}

/** A skip wraps around in a looping track, and stops at either end of any other. */
export function getSkipTarget(playback: Playback, offsetSec: number): number {
  const { meditation, positionSec, durationSec } = playback;
  const targetSec = positionSec + offsetSec;
  return isLooping(meditation)
    ? ((targetSec % durationSec) + durationSec) % durationSec
    : Math.min(Math.max(targetSec, 0), durationSec);
}

export function shouldLogPlay({ phase, listenedSec }: Playback): boolean {
  return phase === "finished" || listenedSec >= MIN_LOGGED_SEC;
}

export function isCheckpointDue(previous: Playback, current: Playback): boolean {
  return (
    Math.floor(current.listenedSec / CHECKPOINT_INTERVAL_SEC) >
    Math.floor(previous.listenedSec / CHECKPOINT_INTERVAL_SEC)
  );
}
