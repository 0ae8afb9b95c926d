import type { ReactNode } from "react";

export function QuotaSummary(): ReactNode {
  return null;
}
