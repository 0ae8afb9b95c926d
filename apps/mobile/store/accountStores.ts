import { createStore, type StoreApi } from "zustand/vanilla";
import type { Credentials } from "../domain/credentials";
import type { Profile } from "../domain/profile/profile";
import { createDownloadStore, type DownloadState } from "./downloadStore";
import {
  createInterpretationStore,
  type InterpretationState,
} from "./interpretationStore";
import { createPasscodeStore, type PasscodeState } from "./passcodeStore";
import { createPlaybackStore, type PlaybackState } from "./playbackStore";
import { createReplyStore, type ReplyState } from "./replyStore";
import { createSubscriptionStore, type SubscriptionState } from "./subscriptionStore";

interface AuthState {
  credentials: Credentials;
  isTokenRejected: boolean;
}

interface ProfileState {
  profile: Profile | null;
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
    interpretations: createInterpretationStore(),
    passcode: createPasscodeStore(),
    playback: createPlaybackStore(),
    replies: createReplyStore(),
    subscription: createSubscriptionStore(),
  };
}
