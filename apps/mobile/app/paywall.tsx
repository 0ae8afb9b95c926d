import type { ReactNode } from "react";
import { PaywallLayout } from "../components/paywall/PaywallLayout";
import { PlanOffer } from "../components/paywall/PlanOffer";
import { DarkScheme } from "../components/ui/DarkScheme";
import { useSettleBlockedAction } from "../hooks/usePaywall";

export default function UnlimitedPlanScreen(): ReactNode {
  useSettleBlockedAction();
  return (
    <DarkScheme>
      <PaywallLayout>
        <PlanOffer />
      </PaywallLayout>
    </DarkScheme>
  );
}
