import { userMessageTextMax } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { countCharacters, formatCount } from "../../domain/text";
import { useRemainingQuota } from "../../hooks/useQuota";
import { AppText } from "../ui/AppText";
import { CharacterCounter } from "../ui/CharacterCounter";

const COUNTER_THRESHOLD = 0.9 * userMessageTextMax;
const LOW_QUOTA_THRESHOLD = 3;

interface ComposerStatusProps {
  text: string;
}

/** Shows the limit that is near: the length of `text`, or else today's free messages. */
export function ComposerStatus({ text }: ComposerStatusProps): ReactNode {
  const quota = useRemainingQuota();

  if (countCharacters(text) >= COUNTER_THRESHOLD) {
    return <CharacterCounter text={text} limit={userMessageTextMax} />;
  }
  if (!quota || quota.messages > LOW_QUOTA_THRESHOLD) return null;
  return (
    <AppText variant="caption" color="textMuted">
      {formatCount(quota.messages, "message")} left today
    </AppText>
  );
}
