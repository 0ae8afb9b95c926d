import { NO_ENTITLEMENT, type StoreEntitlement } from "../domain/billing/entitlement";
import type { Product, ProductId } from "../domain/billing/product";

/** The app store's subscriptions. Each method rejects when the store fails or is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels. A payment that awaits approval is inactive. */
  purchase(id: ProductId): Promise<StoreEntitlement | null>;
  /** Fetches the store account's purchases onto this installation. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

/** The billing of a build that has no store adapter. */
export const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: (id) => Promise.reject(new Error(`Product "${id}" is not available`)),
  restore: () => Promise.resolve(NO_ENTITLEMENT),
  getEntitlement: () => Promise.resolve(NO_ENTITLEMENT),
};
