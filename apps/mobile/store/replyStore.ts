import { createStore, type StoreApi } from "zustand/vanilla";

export type ReplyState = object;

export function createReplyStore(): StoreApi<ReplyState> {
  return createStore<ReplyState>(() => ({}));
}
