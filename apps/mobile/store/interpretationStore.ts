import { createStore, type StoreApi } from "zustand/vanilla";

export interface InterpretationState {
  /** The dreams with a request in flight. After a failed write, a row can stay pending longer. */
  pendingDreamIds: string[];
}

export function createInterpretationStore(): StoreApi<InterpretationState> {
  return createStore<InterpretationState>(() => ({ pendingDreamIds: [] }));
}
