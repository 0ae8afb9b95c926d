import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { Skeleton } from "../ui/Skeleton";

export function ConversationSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      <View style={styles.userRow}>
        <Skeleton width="65%" height={68} radius={RADIUS.bubble} />
      </View>
      <Skeleton width="85%" height={114} radius={RADIUS.bubble} />
      <View style={styles.userRow}>
        <Skeleton width="45%" height={46} radius={RADIUS.bubble} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACING.md, padding: SCREEN_PADDING, overflow: "hidden" },
  userRow: { alignItems: "flex-end" },
});
