import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ARTWORK } from "../../constants/artwork";
import { RADIUS } from "../../constants/tokens";
import { FREE_LIMITS } from "../../domain/billing/quota";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import { useOpenPaywall } from "../../hooks/usePaywall";
import { Button } from "../ui/Button";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { TextLink } from "../ui/TextLink";
import { UnconfirmedPlanNotice } from "./UnconfirmedPlanNotice";

const ARTWORK_HEIGHT_FRACTION = 0.17;

type MessageLimitSheetProps = Pick<SheetProps, "isOpen" | "onClose">;

export function MessageLimitSheet({
  isOpen,
  onClose,
}: MessageLimitSheetProps): ReactNode {
  const openPaywall = useOpenPaywall();
  const openSupportSheet = useOpenSupportSheet();
  const height = Math.round(useWindowDimensions().height * ARTWORK_HEIGHT_FRACTION);

  function handleSeePlans(): void {
    onClose();
    openPaywall();
  }

  function handleGetSupport(): void {
    onClose();
    openSupportSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`That's today's ${FREE_LIMITS.message} messages`}
      message="What you wrote is saved. You can send it tomorrow, or keep going now with Stillmere Unlimited."
      illustration={
        <Image source={ARTWORK.homeUnwind} style={[styles.artwork, { height }]} />
      }
    >
      <UnconfirmedPlanNotice />
      <Button label="See plans" onPress={handleSeePlans} />
      <View>
        <Button label="Not now" variant="plain" onPress={onClose} />
        <TextLink
          label="Need support right now?"
          color="textMuted"
          onPress={handleGetSupport}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  artwork: { borderRadius: RADIUS.card },
});
