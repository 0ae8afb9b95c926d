import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useIsOnline } from "../../hooks/useDevice";
import { useIsSubscriber, useOpenStoreSubscriptions } from "../../hooks/useEntitlement";
import { useCheckout } from "../../hooks/usePaywall";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { InfoRow } from "../ui/InfoRow";
import { TextLink } from "../ui/TextLink";
import { CheckoutResult } from "./CheckoutResult";
import { PlanOptions } from "./PlanOptions";
import { UnconfirmedPlanNotice } from "./UnconfirmedPlanNotice";

export function PlanOffer(): ReactNode {
  const isOnline = useIsOnline();
  const isSubscriber = useIsSubscriber();
  const checkout = useCheckout();
  const pendingType = checkout.isPending ? checkout.variables.type : null;

  if (isSubscriber && !checkout.isPending) return <ActivePlanNotice />;
  return (
    <>
      <UnconfirmedPlanNotice />
      <PlanOptions
        isPurchasing={pendingType === "purchase"}
        isDisabled={checkout.isPending}
        onPurchase={(productId) => checkout.mutate({ type: "purchase", productId })}
      />
      {(isOnline || checkout.isError) && <CheckoutResult checkout={checkout} />}
      <View>
        <Button
          label="Restore purchases"
          variant="plain"
          isBusy={pendingType === "restore"}
          isDisabled={checkout.isPending || !isOnline}
          onPress={() => checkout.mutate({ type: "restore" })}
        />
        <RenewalTerms />
      </View>
    </>
  );
}

function ActivePlanNotice(): ReactNode {
  const goBack = useGoBack();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  return (
    <>
      <Card>
        <InfoRow
          icon="checkmark-circle"
          title="You're subscribed"
          message="Everything in Stillmere is open to you."
        />
      </Card>
      <Button label="Continue" onPress={goBack} />
      <View>
        <Button
          label="Manage subscription"
          variant="plain"
          onPress={openStoreSubscriptions.mutate}
        />
        <RenewalTerms />
      </View>
    </>
  );
}

function RenewalTerms(): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.terms}>
      <AppText variant="caption" color="textMuted" align="center">
        Renews until you cancel in your store account.
      </AppText>
      <View style={styles.links}>
        <TextLink
          label="Terms"
          color="textMuted"
          onPress={() => router.navigate("/legal/terms")}
        />
        <TextLink
          label="Privacy"
          color="textMuted"
          onPress={() => router.navigate("/legal/privacy")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingTop: SPACING.xs },
  links: { flexDirection: "row", justifyContent: "center", gap: SPACING.xl },
});
