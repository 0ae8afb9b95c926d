import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ARTWORK } from "../../constants/artwork";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SIZES, SPACING } from "../../constants/tokens";
import {
  type Entitlement,
  entitlementSetting,
  isInGracePeriod,
} from "../../domain/billing/entitlement";
import { PLANS } from "../../domain/billing/product";
import { FREE_LIMITS } from "../../domain/billing/quota";
import { type DeviceLocale, formatDate } from "../../domain/dateFormat";
import { useLocale } from "../../hooks/useDevice";
import {
  useIsCheckingEntitlement,
  useOpenStoreSubscriptions,
  usePlanStatus,
  useRefreshEntitlement,
} from "../../hooks/useEntitlement";
import { useOpenPaywall } from "../../hooks/usePaywall";
import { useSetting } from "../../hooks/useSetting";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { describeUnconfirmedPlan } from "./UnconfirmedPlanNotice";

/** Below this width at normal text size, the button wraps under the text. */
const DETAILS_MIN_WIDTH = 130;

function describeActivePlan(
  entitlement: Entitlement | null,
  locale: DeviceLocale,
): string {
  const name = entitlement?.productId ? PLANS[entitlement.productId].name : "Active";
  if (!entitlement?.expiresAt) return name;
  if (isInGracePeriod(entitlement)) return `${name} · payment due`;
  return `${name} · until ${formatDate(new Date(entitlement.expiresAt), "dayMonthYear", locale)}`;
}

export function PlanCard(): ReactNode {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const planStatus = usePlanStatus();
  const isChecking = useIsCheckingEntitlement();
  const [entitlement] = useSetting(entitlementSetting);
  const openPaywall = useOpenPaywall();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const refreshEntitlement = useRefreshEntitlement();

  const { title, description, action } = {
    free: {
      title: "Free plan",
      description: `${FREE_LIMITS.message} messages a day`,
      action: { label: "See plans", onPress: openPaywall },
    },
    active: {
      title: "Stillmere Unlimited",
      description: describeActivePlan(entitlement, locale),
      action: { label: "Manage", onPress: openStoreSubscriptions.mutate },
    },
    unconfirmed: {
      title: "Stillmere Unlimited",
      description: describeUnconfirmedPlan(isChecking),
      action: {
        label: "Check",
        onPress: refreshEntitlement.mutate,
        isDisabled: isChecking,
      },
    },
  }[planStatus];

  return (
    <View style={styles.card}>
      <Image source={ARTWORK.homeSleep} contentPosition="top" style={styles.artwork} />
      <View style={[styles.details, { flexBasis: DETAILS_MIN_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {description}
        </AppText>
      </View>
      <Button {...action} variant="translucent" style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: ARTWORK_COLORS.darkText,
  },
  // Shows only the sky at any card height, so that the moon is never behind the text.
  artwork: { position: "absolute", top: 0, left: 0, right: 0, height: "500%" },
  details: { flexGrow: 1, flexShrink: 1 },
  text: { color: ARTWORK_COLORS.lightText },
  action: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
