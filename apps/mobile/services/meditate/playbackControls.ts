import { applySeek, getSkipTarget, isTrackLoaded } from "../../domain/meditate/playback";
import {
  createSleepTimer,
  type SleepTimerMinutes,
} from "../../domain/meditate/sleepTimer";
import type { Account } from "../runtime";
import { getPlayback, updatePlayback } from "./playbackState";

export function pausePlayback(account: Account): void {
  if (getPlayback(account)?.phase !== "playing") return;
  updatePlayback(account, { phase: "paused" });
  account.runtime.dependencies.audioOutput.pause();
}

/** The phase changes with the next status, because the system refuses to play during a call. */
export function resumePlayback(account: Account): void {
  if (getPlayback(account)?.phase === "paused")
    account.runtime.dependencies.audioOutput.play();
}

export function stopPlayback(account: Account): void {
  pausePlayback(account);
  account.runtime.dependencies.audioOutput.unloadTrack();
  account.stores.playback.setState({ playback: null });
}

export async function seekPlayback(account: Account, positionSec: number): Promise<void> {
  const playback = getPlayback(account);
  if (!playback || !isTrackLoaded(playback.phase)) return;
  // Applied at once, so that the scrubber does not jump back and quick skips add up.
  updatePlayback(account, applySeek(playback, positionSec, Date.now()));
  await account.runtime.dependencies.audioOutput.seekTo(positionSec);
}

export async function skipPlayback(account: Account, offsetSec: number): Promise<void> {
  const playback = getPlayback(account);
  if (playback) await seekPlayback(account, getSkipTarget(playback, offsetSec));
}

export function setSleepTimer(account: Account, minutes: SleepTimerMinutes | null): void {
  updatePlayback(account, { sleepTimer: minutes && createSleepTimer(minutes) });
}
