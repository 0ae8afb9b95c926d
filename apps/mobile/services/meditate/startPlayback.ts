import type { Meditation } from "@stillmere/shared/schemas";
import {
  findCaptionsFile,
  findMediaFile,
  type MediaFile,
} from "../../domain/meditate/mediaFile";
import { getAvailability, isLooping } from "../../domain/meditate/meditation";
import {
  applyPlayerStatus,
  createPlayback,
  isInProgress,
  type PlayerStatus,
} from "../../domain/meditate/playback";
import { describeError, hasErrorCode } from "../../domain/requestError";
import { reportError } from "../errorReporting";
import type { Account } from "../runtime";
import { getPlaybackConditions } from "./availability";
import { downloadMeditation } from "./downloads";
import { resumePlayback, stopPlayback } from "./playbackControls";
import { getPlayback, updatePlayback } from "./playbackState";

/** Drives the sleep timer and the checkpoints, since Android stops timers in the background. */
function handlePlayerStatus(account: Account, status: PlayerStatus): void {
  const playback = getPlayback(account);
  if (playback) updatePlayback(account, applyPlayerStatus(playback, status, Date.now()));
  if (status.hasFailed)
    reportError(account.runtime, new Error("The audio player failed"));
}

function playAudioFile(
  account: Account,
  meditation: Meditation,
  audioFile: MediaFile,
): void {
  const { audioOutput } = account.runtime.dependencies;
  const { files } = account.stores.downloads.getState();
  const track = {
    uri: audioFile.uri,
    title: meditation.title,
    artworkUri: findMediaFile(files, meditation.id, "artwork")?.uri,
    isLooping: isLooping(meditation),
  };
  audioOutput.loadTrack(track, (status) => handlePlayerStatus(account, status));
  updatePlayback(account, {
    phase: "playing",
    sampledAtMs: Date.now(),
    captionsFileName: findCaptionsFile(files, meditation.id)?.name ?? null,
  });
  audioOutput.play();
}

async function loadAndPlay(
  account: Account,
  meditation: Meditation,
  playId: string,
): Promise<void> {
  const { runtime } = account;
  const isSuperseded = (): boolean => getPlayback(account)?.playId !== playId;
  try {
    await runtime.dependencies.audioOutput.configureSession();
    if (isSuperseded()) return;
    const audioFile =
      findMediaFile(account.stores.downloads.getState().files, meditation.id, "audio") ??
      (await downloadMeditation(account, meditation));
    if (isSuperseded()) return;
    // Neither platform lets an app begin background audio from the background.
    if (runtime.stores.device.getState().lifecycleState === "background")
      stopPlayback(account);
    else playAudioFile(account, meditation, audioFile);
  } catch (error) {
    reportError(runtime, error);
    if (isSuperseded()) return;
    if (hasErrorCode(error, "cancelled")) stopPlayback(account);
    else updatePlayback(account, { phase: "failed", errorMessage: describeError(error) });
  }
}

/**
 * Plays `meditation` from its local file, downloading it first if necessary. A meditation in
 * progress continues, also after the plan lapsed. One that is not playable changes nothing.
 */
export async function startPlayback(
  account: Account,
  meditation: Meditation,
): Promise<void> {
  const current = getPlayback(account);
  if (current?.meditation.id === meditation.id && isInProgress(current.phase)) {
    resumePlayback(account);
    return;
  }
  if (account.signal.aborted) return;
  if (getAvailability(meditation, getPlaybackConditions(account)) !== "playable") return;

  stopPlayback(account);
  const playId = account.runtime.dependencies.cryptography.createUuid();
  account.stores.playback.setState({
    playback: createPlayback(playId, meditation, new Date()),
  });
  await loadAndPlay(account, meditation, playId);
}
