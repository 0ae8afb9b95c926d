import type { ReactNode } from "react";
import { useIsCheckingEntitlement, usePlanStatus } from "../../hooks/useEntitlement";
import { Banner } from "../ui/Banner";

export function describeUnconfirmedPlan(isChecking: boolean): string {
  return isChecking
    ? "Confirming your subscription…"
    : "Connect to confirm your subscription";
}

/** Tells a subscriber whose cached entitlement has expired why the free limits apply. */
export function UnconfirmedPlanNotice(): ReactNode {
  const planStatus = usePlanStatus();
  const isChecking = useIsCheckingEntitlement();
  if (planStatus !== "unconfirmed") return null;
  return <Banner icon="sync-outline" message={describeUnconfirmedPlan(isChecking)} />;
}
