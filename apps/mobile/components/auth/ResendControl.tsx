import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../constants/tokens";
import type { CodeDelivery } from "../../domain/auth/verificationCode";
import { formatDuration } from "../../domain/dateFormat";
import { describeError } from "../../domain/requestError";
import { useRequestCode } from "../../hooks/useAuthentication";
import { useSecondsUntil } from "../../hooks/useSecondsUntil";
import type { CodeRequest } from "../../services/auth/authentication";
import { AppText } from "../ui/AppText";
import { InlineError } from "../ui/InlineError";
import { TextLink } from "../ui/TextLink";

const COUNTDOWN_LABELS = {
  sent: "You can ask for a new code in",
  deferred: "We'll send a new code in",
};

interface ResendControlProps {
  request: CodeRequest;
  delivery: CodeDelivery;
  onDelivery: (delivery: CodeDelivery) => void;
}

/** Counts down to `delivery.resendAtMs`, then offers a new code, or sends a deferred one. */
export function ResendControl({
  request,
  delivery,
  onDelivery,
}: ResendControlProps): ReactNode {
  const { mutate, isPending, error } = useRequestCode();
  const remainingSec = useSecondsUntil(delivery.resendAtMs);
  const isDeferredCodeDue = delivery.status === "deferred" && remainingSec === 0;
  const countdown = `${COUNTDOWN_LABELS[delivery.status]} ${formatDuration(remainingSec)}`;

  function handleResend(): void {
    mutate(request, { onSuccess: onDelivery });
  }

  const sendDeferredCode = useEffectEvent(handleResend);
  useEffect(() => {
    if (isDeferredCodeDue) sendDeferredCode();
  }, [isDeferredCodeDue]);

  return (
    <View style={styles.control}>
      {remainingSec > 0 || isPending ? (
        <AppText variant="caption" color="textMuted" style={styles.status}>
          {isPending ? "Sending a new code…" : countdown}
        </AppText>
      ) : (
        <TextLink label="Send a new code" onPress={handleResend} />
      )}
      {error && <InlineError message={describeError(error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: SIZES.touchTarget,
    alignItems: "flex-start",
    justifyContent: "center",
  },
  status: { marginVertical: SPACING.sm },
});
