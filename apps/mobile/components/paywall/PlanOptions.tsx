import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZES, SPACING } from "../../constants/tokens";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useIsOnline } from "../../hooks/useDevice";
import { useProducts } from "../../hooks/usePaywall";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { InfoRow } from "../ui/InfoRow";
import { Skeleton } from "../ui/Skeleton";
import { PlanPicker, type PlanPickerProps } from "./PlanPicker";

const PLAN_CARD_HEIGHT = 74;

/** The store's plans, or the reason why there are none. */
export function PlanOptions(pickerProps: Omit<PlanPickerProps, "products">): ReactNode {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const products = useProducts();

  if (!isOnline) {
    return (
      <Card>
        <InfoRow
          icon="cloud-offline"
          title="Offline"
          message="Connect to see plans or restore a purchase."
        />
      </Card>
    );
  }
  if (products.isPending) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading plans"
        style={styles.skeleton}
      >
        <Skeleton height={PLAN_CARD_HEIGHT} radius={RADIUS.card} />
        <Skeleton height={PLAN_CARD_HEIGHT} radius={RADIUS.card} />
        <Skeleton height={SIZES.buttonHeight} radius={RADIUS.button} />
      </View>
    );
  }
  if (products.isError) {
    return (
      <>
        <Card>
          <InfoRow
            icon="storefront"
            title="Plans didn't load"
            message="The store isn't answering just now."
          />
        </Card>
        <Button
          label="Try again"
          icon="refresh"
          onPress={() => void products.refetch()}
        />
      </>
    );
  }
  if (products.data.length === 0) {
    return (
      <>
        <Card>
          <InfoRow
            icon="storefront"
            title="No plans are available"
            message="The store has none to offer here just now. Everything free is still yours."
          />
        </Card>
        <Button label="Keep the free plan" onPress={goBack} />
      </>
    );
  }
  return <PlanPicker products={products.data} {...pickerProps} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
