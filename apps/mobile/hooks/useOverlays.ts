import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../context/RuntimeContext";
import { closeSupportSheet, openSupportSheet, showToast } from "../services/overlays";

const TOAST_DURATION_MS = 4000;

export function useShowToast(): (text: string) => void {
  const runtime = useRuntime();
  return useCallback((text) => showToast(runtime, text), [runtime]);
}

/** Returns the current toast's text, and clears it after `TOAST_DURATION_MS`. */
export function useToastText(): string | null {
  const store = useRuntime().stores.overlay;
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return toast?.text ?? null;
}

export function useOpenSupportSheet(): () => void {
  const runtime = useRuntime();
  return useCallback(() => openSupportSheet(runtime), [runtime]);
}

export function useSupportSheetState(): { isOpen: boolean; close: () => void } {
  const runtime = useRuntime();
  const isOpen = useStore(runtime.stores.overlay, (state) => state.isSupportSheetOpen);
  return { isOpen, close: () => closeSupportSheet(runtime) };
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const store = useRuntime().stores.overlay;
  useEffect(() => {
    store.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
    return () =>
      store.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
  }, [store]);
}

export function useIsAnySheetOpen(): boolean {
  return useStore(useRuntime().stores.overlay, (state) => state.openSheetCount > 0);
}
