import type { ReactNode } from "react";

export function MemoryRow(): ReactNode {
  return null;
}
