import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListGroup } from "./ListGroup";

export interface InfoRowProps {
  icon: IconName;
  title: string;
  message: string;
  /** A six-digit hex colour for the icon. */
  tint?: string;
  style?: StyleProp<ViewStyle>;
}

export function InfoRow({ icon, title, message, tint, style }: InfoRowProps): ReactNode {
  const showsIcon = useHasWidthForDecoration();
  return (
    <View accessible style={[styles.row, style]}>
      {showsIcon && <IconTile icon={icon} tint={tint} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

interface InfoListProps {
  items: InfoRowProps[];
}

export function InfoList({ items }: InfoListProps): ReactNode {
  return (
    <ListGroup>
      {items.map((item) => (
        <InfoRow key={item.title} {...item} style={styles.listItem} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  listItem: { paddingVertical: SPACING.md },
});
