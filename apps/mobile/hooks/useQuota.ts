import { useEffect } from "react";
import { useAccount } from "../context/AccountContext";
import { getRemainingCount, USAGE_SETTINGS } from "../domain/billing/quota";
import { recordClockRollback } from "../services/billing/quota";
import { useCurrentTime } from "./useCurrentTime";
import { useIsSubscriber } from "./useEntitlement";
import { useSetting } from "./useSetting";

export interface RemainingQuota {
  messages: number;
  interpretations: number;
}

/** What is left of the free limits, or null for a subscriber. */
export function useRemainingQuota(): RemainingQuota | null {
  const account = useAccount();
  const now = useCurrentTime();
  const isSubscriber = useIsSubscriber();
  const [messageCounter] = useSetting(USAGE_SETTINGS.message);
  const [interpretationCounter] = useSetting(USAGE_SETTINGS.interpretation);

  useEffect(() => recordClockRollback(account, now), [account, now]);

  if (isSubscriber) return null;
  return {
    messages: getRemainingCount("message", messageCounter, now),
    interpretations: getRemainingCount("interpretation", interpretationCounter, now),
  };
}
