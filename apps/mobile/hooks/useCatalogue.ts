import type { Meditation } from "@stillmere/shared/schemas";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import { findMediaFile } from "../domain/meditate/mediaFile";
import {
  type Availability,
  getAvailability,
  type PlaybackConditions,
} from "../domain/meditate/meditation";
import { runInBackground } from "../services/errorReporting";
import { syncMedia } from "../services/meditate/mediaSync";
import { useIsOnline } from "./useDevice";
import { useIsSubscriber } from "./useEntitlement";

interface CatalogueResult {
  /** "success" whenever a cached catalogue exists, even if its refresh failed. */
  status: "pending" | "error" | "success";
  meditations: Meditation[];
  error: unknown;
  reload: () => void;
}

export function useCatalogue(): CatalogueResult {
  const account = useAccount();
  const catalogue = useStore(account.stores.downloads, (state) => state.catalogue);
  const error = useStore(account.stores.downloads, (state) => state.catalogueError);
  const uncachedStatus = error ? "error" : "pending";
  return {
    status: catalogue ? "success" : uncachedStatus,
    meditations: catalogue ?? [],
    error,
    reload: () => runInBackground(account.runtime, syncMedia(account)),
  };
}

/** Also finds a meditation that left the catalogue after its playback started. */
export function useMeditation(meditationId: string): Meditation | undefined {
  const { meditations } = useCatalogue();
  const currentMeditation = useStore(useAccount().stores.playback, ({ playback }) =>
    playback?.meditation.id === meditationId ? playback.meditation : undefined,
  );
  return meditations.find(({ id }) => id === meditationId) ?? currentMeditation;
}

export function useArtworkUri(meditationId: string): string | undefined {
  return useStore(
    useAccount().stores.downloads,
    ({ files }) => findMediaFile(files, meditationId, "artwork")?.uri,
  );
}

export function usePlaybackConditions(): PlaybackConditions {
  return {
    isSubscriber: useIsSubscriber(),
    isOnline: useIsOnline(),
    files: useStore(useAccount().stores.downloads, (state) => state.files),
  };
}

export function useAvailability(meditation: Meditation): Availability {
  return getAvailability(meditation, usePlaybackConditions());
}
