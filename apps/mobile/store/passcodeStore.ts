import { createStore, type StoreApi } from "zustand/vanilla";
import type { PasscodeRecord } from "../domain/passcode/passcode";

export interface PasscodeState {
  /** Null while the passcode is off. */
  record: PasscodeRecord | null;
  isLocked: boolean;
  /** The `performance.now()` value before which every passcode is refused. */
  retryAtMs: number;
}

export function createPasscodeStore(): StoreApi<PasscodeState> {
  return createStore<PasscodeState>(() => ({
    record: null,
    isLocked: false,
    retryAtMs: 0,
  }));
}
