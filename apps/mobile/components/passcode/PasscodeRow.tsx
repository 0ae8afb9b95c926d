import type { ReactNode } from "react";

export function PasscodeRow(): ReactNode {
  return null;
}
