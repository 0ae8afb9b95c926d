import type { Billing } from "../adapters/billing";

export function createDevBilling(): Billing {
  return {};
}
