import { createStore, type StoreApi } from "zustand/vanilla";

export type PlaybackState = object;

export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({}));
}
