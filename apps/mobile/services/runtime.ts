import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppDependencies } from "../adapters/dependencies";
import type { Database } from "../db/database";
import type { Credentials } from "../domain/credentials";
import type { AccountApi } from "../lib/accountApi";
import { createPublicApi, type PublicApi } from "../lib/publicApi";
import { createSettings, type Settings } from "../lib/settings";
import type { AccountStores } from "../store/accountStores";
import { createDeviceStore, type DeviceState } from "../store/deviceStore";
import { createOverlayStore, type OverlayState } from "../store/overlayStore";

/** What a service needs when nobody has to be signed in. There is one per process. */
export interface AppRuntime {
  dependencies: AppDependencies;
  publicApi: PublicApi;
  deviceSettings: Settings;
  stores: {
    device: StoreApi<DeviceState>;
    overlay: StoreApi<OverlayState>;
    session: StoreApi<SessionState>;
  };
}

/** What a service needs to act for the signed-in user. There is one per sign-in. */
export interface Account {
  runtime: AppRuntime;
  userId: string;
  email: string;
  api: AccountApi;
  db: Database;
  settings: Settings;
  stores: AccountStores;
  queryClient: QueryClient;
  /** Aborted by `close`. An "abort" listener is the last code that may use `db`. */
  signal: AbortSignal;
  close(): Promise<void>;
}

export interface SessionState {
  status: "starting" | "ready" | "failed";
  account: Account | null;
  /** From a sign-in whose account failed to open. A retry reuses them, since a code works once. */
  unsavedCredentials: Credentials | null;
}

export function createRuntime(dependencies: AppDependencies): AppRuntime {
  return {
    dependencies,
    publicApi: createPublicApi(dependencies.http),
    deviceSettings: createSettings(dependencies.settingsStorage, "device"),
    stores: {
      device: createDeviceStore(dependencies),
      overlay: createOverlayStore(),
      session: createStore<SessionState>(() => ({
        status: "starting",
        account: null,
        unsavedCredentials: null,
      })),
    },
  };
}
