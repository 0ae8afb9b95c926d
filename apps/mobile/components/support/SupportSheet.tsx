import type { ReactNode } from "react";

export function SupportSheet(): ReactNode {
  return null;
}
