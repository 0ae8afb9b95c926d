import type { Meditation } from "@stillmere/shared/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { MediaFile } from "../domain/meditate/mediaFile";

export interface Transfer {
  /** From 0 to 1. */
  fraction: number;
  audioFile: Promise<MediaFile>;
  controller: AbortController;
}

export interface DownloadState {
  /** Null until a catalogue has reached this phone. */
  catalogue: Meditation[] | null;
  catalogueError: unknown;
  isFetchingCatalogue: boolean;
  /** The complete files in the account's media directory. */
  files: MediaFile[];
  /** Downloads in progress, by meditation id. */
  transfers: Record<string, Transfer | undefined>;
}

export function createDownloadStore(): StoreApi<DownloadState> {
  return createStore<DownloadState>(() => ({
    catalogue: null,
    catalogueError: null,
    isFetchingCatalogue: false,
    files: [],
    transfers: {},
  }));
}
