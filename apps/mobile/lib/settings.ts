import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "../adapters/keyValueStorage";
import { parseSetting, type Setting } from "../domain/setting";

type SettingValues = Record<string, unknown>;

/** The settings of one scope, held in memory and persisted as one JSON object. */
export interface Settings {
  store: StoreApi<SettingValues>;
  load(): Promise<void>;
  get<Value>(setting: Setting<Value>): Value;
  /** Changes the value in memory at once. The promise resolves when it is persisted. */
  set<Value>(setting: Setting<Value>, value: NoInfer<Value>): Promise<void>;
  clear(): Promise<void>;
}

/** `scope` is an account's user id, or "device". */
export function createSettings(storage: KeyValueStorage, scope: string): Settings {
  const storageKey = `settings.${scope}`;
  const store = createStore<SettingValues>(() => ({}));

  return {
    store,
    async load() {
      const json = await storage.getItem(storageKey);
      store.setState(JSON.parse(json ?? "{}") as SettingValues, true);
    },
    get: (setting) => parseSetting(setting, store.getState()[setting.key]),
    async set(setting, value) {
      store.setState({ [setting.key]: value });
      await storage.setItem(storageKey, JSON.stringify(store.getState()));
    },
    async clear() {
      store.setState({}, true);
      await storage.removeItem(storageKey);
    },
  };
}
