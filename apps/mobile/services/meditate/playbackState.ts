import { upsertSessionPlay } from "../../db/sessionPlays";
import {
  isCheckpointDue,
  isTrackLoaded,
  type Playback,
  shouldLogPlay,
} from "../../domain/meditate/playback";
import { getFadeVolume } from "../../domain/meditate/sleepTimer";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { runBestEffort } from "../errorReporting";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

export function getPlayback(account: Account): Playback | null {
  return account.stores.playback.getState().playback;
}

/** Never throws: a full disk must not keep the audio from pausing or stopping. */
function saveSessionPlay(account: Account, playback: Playback): void {
  if (!shouldLogPlay(playback)) return;
  runBestEffort(account.runtime, () =>
    upsertSessionPlay(account.db, {
      id: playback.playId,
      meditationId: playback.meditation.id,
      startedAt: playback.startedAt,
      listenedSec: Math.round(playback.listenedSec),
      completed: playback.phase === "finished",
      updatedAt: getCurrentTimestamp(),
    }),
  );
  // A checkpoint refetches no query, because playback can last for hours.
  if (playback.phase !== "playing") invalidateTables(account, ["sessionPlays"]);
}

/** Changes the current playback, and saves, fades or unloads as the change requires. */
export function updatePlayback(account: Account, changes: Partial<Playback>): void {
  const { audioOutput } = account.runtime.dependencies;
  const previous = getPlayback(account);
  if (!previous) return;
  const playback = { ...previous, ...changes };
  account.stores.playback.setState({ playback });

  // Saving comes first, because iOS may suspend the app as soon as the audio stops.
  if (playback.phase !== previous.phase || isCheckpointDue(previous, playback)) {
    saveSessionPlay(account, playback);
  }
  const volume = getFadeVolume(playback.sleepTimer);
  if (!isTrackLoaded(playback.phase)) audioOutput.unloadTrack();
  else if (volume !== getFadeVolume(previous.sleepTimer)) audioOutput.setVolume(volume);
}
