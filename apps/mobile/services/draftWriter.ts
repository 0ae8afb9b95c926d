import { reportError } from "./errorReporting";
import { showToast } from "./overlays";
import type { Account } from "./runtime";

const WRITE_DELAY_MS = 500;

export interface DraftWriter {
  /** Runs `write` within `WRITE_DELAY_MS`. A later call replaces it and does not postpone it. */
  schedule(write: () => void): void;
  flush(): void;
  /** Drops the scheduled write and every later one. */
  close(): void;
}

/** A failed write stays pending. Consecutive failures show one toast. */
export function createDraftWriter({ runtime, signal }: Account): DraftWriter {
  let pendingWrite: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  let hasReportedFailure = false;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (!pendingWrite || isClosed) return;
    try {
      pendingWrite();
      pendingWrite = null;
      hasReportedFailure = false;
    } catch (error) {
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      reportError(runtime, error);
      showToast(
        runtime,
        "Your draft couldn't be kept. Check that your phone has free space.",
      );
    }
  }

  return {
    schedule(write) {
      if (signal.aborted) return;
      pendingWrite = write;
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
    flush,
    close() {
      isClosed = true;
    },
  };
}
