import type { ReactNode } from "react";

export function PasscodeGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
