import { createStore, type StoreApi } from "zustand/vanilla";

export type DownloadState = object;

export function createDownloadStore(): StoreApi<DownloadState> {
  return createStore<DownloadState>(() => ({}));
}
