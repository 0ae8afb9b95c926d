import * as z from "zod";
import type { DeviceLocale } from "../dateFormat";

export const productIdSchema = z.enum(["monthly", "yearly"]);

export type ProductId = z.infer<typeof productIdSchema>;

export interface Product {
  id: ProductId;
  /** The price of one billing period, in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** `price` as the store formats it. */
  localizedPrice: string;
}

export const PLANS = {
  monthly: { name: "Monthly", period: "month", monthCount: 1 },
  yearly: { name: "Yearly", period: "year", monthCount: 12 },
} as const satisfies Record<ProductId, object>;

function getMonthlyPrice(product: Product): number {
  return product.price / PLANS[product.id].monthCount;
}

export function sortByMonthlyPrice(products: Product[]): Product[] {
  return [...products].sort(
    (first, second) => getMonthlyPrice(first) - getMonthlyPrice(second),
  );
}

/** The saving of `product` against the monthly plan, rounded down so it is never overstated. */
export function getSavingPercent(product: Product, products: Product[]): number {
  const monthlyProduct = products.find(({ id }) => id === "monthly");
  if (!monthlyProduct) return 0;
  const percent = 100 * (1 - getMonthlyPrice(product) / monthlyProduct.price);
  // toFixed removes the floating-point error that would floor an exact 20 to 19.
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}

export function formatPlanPrice(product: Product): string {
  return `${product.localizedPrice} a ${PLANS[product.id].period}`;
}

export function formatMonthlyPrice(product: Product, locale: DeviceLocale): string {
  const amount = getMonthlyPrice(product).toLocaleString(locale.languageTag, {
    style: "currency",
    currency: product.currencyCode,
  });
  return `${amount} a month`;
}
