import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";

interface PaywallNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the plans when none can be offered. */
export function PaywallNotice({ icon, title, message }: PaywallNoticeProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
