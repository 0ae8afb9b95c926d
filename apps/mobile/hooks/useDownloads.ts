import type { Meditation } from "@stillmere/shared/schemas";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import { findMediaFile } from "../domain/meditate/mediaFile";
import { listPlayable } from "../domain/meditate/meditation";
import { removeDownloads } from "../services/meditate/downloadRemoval";
import { cancelDownload, saveForOffline } from "../services/meditate/downloads";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useCatalogue, usePlaybackConditions } from "./useCatalogue";

export interface Download {
  meditation: Meditation;
  sizeBytes: number;
}

export function useDownloads(): { downloads: Download[]; totalBytes: number } {
  const files = useStore(useAccount().stores.downloads, (state) => state.files);
  const downloads = useCatalogue().meditations.flatMap((meditation) => {
    const audioFile = findMediaFile(files, meditation.id, "audio");
    return audioFile ? [{ meditation, sizeBytes: audioFile.sizeBytes }] : [];
  });
  const totalBytes = downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return { downloads, totalBytes };
}

/** The meditations that can be downloaded now and are not on the phone yet. */
export function useAvailableDownloads(): Download[] {
  const conditions = usePlaybackConditions();
  return listPlayable(useCatalogue().meditations, conditions)
    .filter(({ id }) => !findMediaFile(conditions.files, id, "audio"))
    .map((meditation) => ({ meditation, sizeBytes: meditation.audioSizeBytes }));
}

export function useIsDownloaded(meditationId: string): boolean {
  return useStore(
    useAccount().stores.downloads,
    ({ files }) => findMediaFile(files, meditationId, "audio") !== undefined,
  );
}

/** From 0 to 1, or null while the meditation is not downloading. */
export function useDownloadFraction(meditationId: string): number | null {
  return useStore(
    useAccount().stores.downloads,
    ({ transfers }) => transfers[meditationId]?.fraction ?? null,
  );
}

export function useSaveForOffline(): Mutation<Meditation> {
  return useAccountMutation(saveForOffline);
}

export function useCancelDownload(): Mutation<string> {
  return useAccountMutation(cancelDownload);
}

export function useRemoveDownloads(): Mutation<string[]> {
  return useAccountMutation(removeDownloads);
}
