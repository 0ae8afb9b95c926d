import { fetch as fetchNetworkState } from "@react-native-community/netinfo";
import type { Billing } from "../adapters/billing";
import { deviceSettingsStorage } from "../adapters/keyValueStorage";
import {
  createInMemoryBilling,
  type FakeBilling,
  type FakeBillingState,
} from "./fakeBilling";

const STORAGE_KEY = "devBilling";
const LATENCY_MS = 300;

/**
 * A fake store whose state outlives a reload. Its controls are the global `devBilling`, for
 * the debugger's console and for Playwright: `devBilling.setNextOutcome("cancel")`.
 */
export function createDevBilling(): Billing {
  const devBilling = createInMemoryBilling(async () => {
    await stateLoaded;
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    const { isConnected } = await fetchNetworkState();
    if (isConnected === false)
      throw new Error("The fake store is unreachable while offline");
  });
  const stateLoaded: Promise<void> = persistState(devBilling);

  Object.assign(globalThis, { devBilling });
  return devBilling;
}

async function persistState({ store }: FakeBilling): Promise<void> {
  const json = await deviceSettingsStorage.getItem(STORAGE_KEY);
  if (json !== null) store.setState(JSON.parse(json) as Partial<FakeBillingState>);
  store.subscribe(({ subscription, hasReceipt }) => {
    void deviceSettingsStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ subscription, hasReceipt }),
    );
  });
}
