import { createStore, type StoreApi } from "zustand/vanilla";
import type { Playback } from "../domain/meditate/playback";

export interface PlaybackState {
  playback: Playback | null;
}

export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({ playback: null }));
}
