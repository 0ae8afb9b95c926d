import { createInMemoryBilling } from "../../../dev/fakeBilling";

export function createFakeBilling({ networkMonitor }) {
  return createInMemoryBilling(() => {
    if (!networkMonitor.get()) throw new Error("The store is unreachable");
  });
}
