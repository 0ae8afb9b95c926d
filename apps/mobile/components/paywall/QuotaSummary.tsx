import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { formatCount } from "../../domain/text";
import { usePlanStatus } from "../../hooks/useEntitlement";
import { useOpenPaywall } from "../../hooks/usePaywall";
import { useRemainingQuota } from "../../hooks/useQuota";
import { AppText } from "../ui/AppText";
import { TextLink } from "../ui/TextLink";
import { UnconfirmedPlanNotice } from "./UnconfirmedPlanNotice";

export function QuotaSummary(): ReactNode {
  const quota = useRemainingQuota();
  const planStatus = usePlanStatus();
  const openPaywall = useOpenPaywall();
  if (!quota) return null;

  return (
    <View style={styles.summary}>
      <UnconfirmedPlanNotice />
      <View style={styles.row}>
        <View style={styles.counts}>
          <AppText variant="caption" color="textMuted">
            {formatCount(quota.messages, "message")} left today
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCount(quota.interpretations, "dream reflection")} left this week
          </AppText>
        </View>
        {planStatus === "free" && <TextLink label="Go unlimited" onPress={openPaywall} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  counts: { flexShrink: 1 },
});
