import { createStore, type StoreApi } from "zustand/vanilla";
import type { Credentials } from "../domain/credentials";
import type { Playback } from "../domain/meditate/playback";
import type { Profile } from "../domain/profile/profile";
import { createDownloadStore, type DownloadState } from "./downloadStore";
import { createPasscodeStore, type PasscodeState } from "./passcodeStore";
import { createReplyStore, type ReplyState } from "./replyStore";
import { createSubscriptionStore, type SubscriptionState } from "./subscriptionStore";

interface AuthState {
  credentials: Credentials;
  isTokenRejected: boolean;
}

interface ProfileState {
  profile: Profile | null;
}

interface InterpretationState {
  /** The dreams with a request in flight. After a failed write, a row can stay pending longer. */
  pendingDreamIds: string[];
}

interface PlaybackState {
  playback: Playback | null;
}

/** In-memory state that belongs to one signed-in account and is discarded with it. */
export interface AccountStores {
  auth: StoreApi<AuthState>;
  profile: StoreApi<ProfileState>;
  downloads: StoreApi<DownloadState>;
  interpretations: StoreApi<InterpretationState>;
  passcode: StoreApi<PasscodeState>;
  playback: StoreApi<PlaybackState>;
  replies: StoreApi<ReplyState>;
  subscription: StoreApi<SubscriptionState>;
}

export function createAccountStores(credentials: Credentials): AccountStores {
  return {
    auth: createStore<AuthState>(() => ({ credentials, isTokenRejected: false })),
    profile: createStore<ProfileState>(() => ({ profile: null })),
    downloads: createDownloadStore(),
    interpretations: createStore<InterpretationState>(() => ({ pendingDreamIds: [] })),
    passcode: createPasscodeStore(),
    playback: createStore<PlaybackState>(() => ({ playback: null })),
    replies: createReplyStore(),
    subscription: createSubscriptionStore(),
  };
}
