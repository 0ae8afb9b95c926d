import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/tokens";
import { createPhoneUrl } from "../../domain/support/phoneNumber";
import { FALLBACK_EMERGENCY_NUMBER, type Region } from "../../domain/support/regions";
import { useSupportLink } from "../../hooks/useSupportLink";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { LinkFallback } from "./LinkFallback";

interface EmergencyContactProps {
  region: Region | null;
}

export function EmergencyContact({ region }: EmergencyContactProps): ReactNode {
  const { openUrl, failedUrl } = useSupportLink();
  const phoneNumber = region?.emergencyNumber ?? FALLBACK_EMERGENCY_NUMBER;
  return (
    <>
      <Button
        icon="call"
        label={`Call emergency services · ${phoneNumber}`}
        onPress={() => openUrl(createPhoneUrl("tel", phoneNumber))}
        style={styles.button}
      />
      {failedUrl !== null && <LinkFallback kind="phone" address={phoneNumber} />}
      {!region?.emergencyNumber && (
        <Banner
          icon="information-circle-outline"
          message={`${phoneNumber} works on many mobile networks. Your local number may differ.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line at a width of 320 points.
  button: { paddingHorizontal: SPACING.sm },
});
