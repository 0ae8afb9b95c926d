import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { createPhoneUrl } from "../../domain/support/phoneNumber";
import type { SupportPlanEntry } from "../../domain/support/supportPlan";
import { useSupportLink } from "../../hooks/useSupportLink";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { Chevron } from "../ui/ListRow";
import { PressableScale } from "../ui/PressableScale";
import { LinkFallback } from "./LinkFallback";

interface PlanEntryRowProps {
  entry: SupportPlanEntry;
  onEdit: () => void;
}

export function PlanEntryRow({ entry, onEdit }: PlanEntryRowProps): ReactNode {
  const { openUrl, failedUrl } = useSupportLink();
  const { text, phoneNumber } = entry;
  return (
    <>
      <View style={styles.row}>
        <PressableScale
          aria-label={phoneNumber === null ? text : `${text}, ${phoneNumber}`}
          accessibilityHint="Edits this entry"
          onPress={() => onEdit()}
          style={[styles.row, styles.editButton]}
        >
          <View style={styles.text}>
            <AppText variant="bodyMedium">{text}</AppText>
            {phoneNumber !== null && (
              <AppText variant="caption" color="textMuted">
                {phoneNumber}
              </AppText>
            )}
          </View>
          {phoneNumber === null && <Chevron />}
        </PressableScale>
        {phoneNumber !== null && (
          <IconButton
            icon="call"
            variant="primary"
            label={`Call ${text}`}
            onPress={() => openUrl(createPhoneUrl("tel", phoneNumber))}
          />
        )}
      </View>
      {phoneNumber !== null && failedUrl !== null && (
        <View style={styles.fallback}>
          <LinkFallback kind="phone" address={phoneNumber} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  editButton: { flex: 1, minHeight: 52, paddingVertical: SPACING.md, paddingLeft: 2 },
  text: { flex: 1 },
  fallback: { paddingBottom: SPACING.md },
});
