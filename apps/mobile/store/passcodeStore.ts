import { createStore, type StoreApi } from "zustand/vanilla";

export type PasscodeState = object;

export function createPasscodeStore(): StoreApi<PasscodeState> {
  return createStore<PasscodeState>(() => ({}));
}
