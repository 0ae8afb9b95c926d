import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import {
  formatMonthlyPrice,
  formatPlanPrice,
  getSavingPercent,
  PLANS,
  type Product,
  type ProductId,
} from "../../domain/billing/product";
import type { DeviceLocale } from "../../domain/dateFormat";
import { useLocale } from "../../hooks/useDevice";
import { Button } from "../ui/Button";
import { SelectableCard } from "../ui/SelectableCard";

export interface PlanPickerProps {
  products: Product[];
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (productId: ProductId) => void;
}

function describePrice(product: Product, locale: DeviceLocale): string {
  if (product.id === "monthly") return formatPlanPrice(product);
  return `${formatPlanPrice(product)} · ${formatMonthlyPrice(product, locale)}`;
}

export function PlanPicker({
  products,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PlanPickerProps): ReactNode {
  const locale = useLocale();
  const [selectedId, setSelectedId] = useState<ProductId | null>(null);
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  if (!selectedProduct) return null;

  function handleSelect(productId: ProductId): void {
    if (!isDisabled) setSelectedId(productId);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {products.map((product) => {
          const savingPercent = getSavingPercent(product, products);
          return (
            <SelectableCard
              key={product.id}
              role="radio"
              title={PLANS[product.id].name}
              description={describePrice(product, locale)}
              badgeLabel={savingPercent > 0 ? `Save ${savingPercent}%` : undefined}
              isSelected={product === selectedProduct}
              onPress={() => handleSelect(product.id)}
            />
          );
        })}
      </View>
      <Button
        label={`Subscribe for ${formatPlanPrice(selectedProduct)}`}
        isBusy={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onPurchase(selectedProduct.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md },
});
