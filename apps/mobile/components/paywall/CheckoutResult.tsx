import type { ReactNode } from "react";
import { hasErrorCode } from "../../domain/requestError";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { useCheckout } from "../../hooks/usePaywall";
import type { CheckoutOutcome } from "../../services/billing/purchases";
import { Banner } from "../ui/Banner";

const OUTCOME_MESSAGES: Record<CheckoutOutcome, string | null> = {
  subscribed: null,
  cancelled: "Purchase cancelled. You haven't been charged.",
  awaiting_approval:
    "Your payment is waiting for approval. Unlimited starts once it goes through.",
  nothing_to_restore:
    "Nothing to restore. This store account has no active subscription.",
};

interface CheckoutResultProps {
  checkout: ReturnType<typeof useCheckout>;
}

function describeResult({
  data,
  error,
  variables,
}: CheckoutResultProps["checkout"]): string | null {
  if (!error) return data ? OUTCOME_MESSAGES[data] : null;
  if (variables.type === "restore")
    return "The store couldn't check your purchases. Please try again.";
  return hasErrorCode(error, "timeout")
    ? "The store took too long. If you were charged, choose Restore purchases."
    : "The purchase didn't go through. Please try again.";
}

export function CheckoutResult({ checkout }: CheckoutResultProps): ReactNode {
  const message = describeResult(checkout);
  useAnnouncement(message);

  if (message === null) return null;
  return checkout.isError ? (
    <Banner icon="alert-circle" tone="danger" message={message} />
  ) : (
    <Banner icon="information-circle" message={message} />
  );
}
