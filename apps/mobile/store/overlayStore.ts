import { createStore, type StoreApi } from "zustand/vanilla";

export interface OverlayState {
  /** An object, so that showing the same text again restarts the toast's timer. */
  toast: { text: string } | null;
  isSupportSheetOpen: boolean;
  openSheetCount: number;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    toast: null,
    isSupportSheetOpen: false,
    openSheetCount: 0,
  }));
}
