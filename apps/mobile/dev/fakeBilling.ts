import { addMonths } from "date-fns/addMonths";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Billing } from "../adapters/billing";
import { NO_ENTITLEMENT, type StoreEntitlement } from "../domain/billing/entitlement";
import { PLANS, type Product, type ProductId } from "../domain/billing/product";

const PRODUCTS: Product[] = [
  { id: "monthly", price: 7.99, currencyCode: "GBP", localizedPrice: "£7.99" },
  { id: "yearly", price: 49.99, currencyCode: "GBP", localizedPrice: "£49.99" },
];

type Outcome = "success" | "cancel" | "failure" | "timeout";

export interface FakeBillingState {
  products: Product[];
  nextOutcome: Outcome;
  /** Belongs to the store account, so it outlives a reinstall. */
  subscription: { productId: ProductId; expiresAt: string } | null;
  /** Whether this installation knows of `subscription`. */
  hasReceipt: boolean;
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  /** The app sees the subscription at its next entitlement check. */
  grantSubscription(productId?: ProductId, expiresAt?: Date): void;
  revokeSubscription(): void;
  /** Applies to the next `purchase` or `restore`. */
  setNextOutcome(outcome: Outcome): void;
  setProducts(products: Product[]): void;
  simulateReinstall(): void;
}

/** Each call first awaits `connect`, which rejects to simulate an unreachable store. */
export function createInMemoryBilling(connect: () => void | Promise<void>): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    products: PRODUCTS,
    nextOutcome: "success",
    subscription: null,
    hasReceipt: false,
  }));

  function grantSubscription(
    productId: ProductId = "monthly",
    expiresAt = addMonths(new Date(), PLANS[productId].monthCount),
  ): void {
    const subscription = { productId, expiresAt: expiresAt.toISOString() };
    store.setState({ subscription, hasReceipt: true });
  }

  function readReceipt(): StoreEntitlement {
    const { subscription, hasReceipt } = store.getState();
    if (!subscription || !hasReceipt) return NO_ENTITLEMENT;
    return { ...subscription, active: Date.parse(subscription.expiresAt) > Date.now() };
  }

  /** Consumes `nextOutcome`, and resolves to whether the user confirmed. */
  async function requestConfirmation(): Promise<boolean> {
    await connect();
    const { nextOutcome } = store.getState();
    store.setState({ nextOutcome: "success" });
    if (nextOutcome === "failure") throw new Error('nextOutcome was set to "failure"');
    if (nextOutcome === "timeout") return new Promise(() => undefined);
    return nextOutcome === "success";
  }

  return {
    async getProducts() {
      await connect();
      return store.getState().products;
    },
    async purchase(id) {
      if (!(await requestConfirmation())) return null;
      grantSubscription(id);
      return readReceipt();
    },
    async restore() {
      if (await requestConfirmation()) store.setState({ hasReceipt: true });
      return readReceipt();
    },
    async getEntitlement() {
      await connect();
      return readReceipt();
    },
    store,
    grantSubscription,
    revokeSubscription: () => store.setState({ subscription: null }),
    setNextOutcome: (nextOutcome) => store.setState({ nextOutcome }),
    setProducts: (products) => store.setState({ products }),
    simulateReinstall: () => store.setState({ hasReceipt: false }),
  };
}
