import { useEffect } from "react";
import { useAccount } from "../context/AccountContext";
import type { DraftWriter } from "../services/draftWriter";

/** Flushes on unmount, at sign-out, and on each device event, because timers stop in the background. */
export function useDraftFlush({ flush }: DraftWriter): void {
  const { runtime, signal } = useAccount();
  useEffect(() => {
    const unsubscribe = runtime.stores.device.subscribe(flush);
    signal.addEventListener("abort", flush);
    return () => {
      unsubscribe();
      signal.removeEventListener("abort", flush);
      if (!signal.aborted) flush();
    };
  }, [flush, runtime, signal]);
}
