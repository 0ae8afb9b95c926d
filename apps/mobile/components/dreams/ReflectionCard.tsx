import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import type { Tone } from "../ui/IconTile";

interface ReflectionCardProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  children: ReactNode;
}

export function ReflectionCard({
  icon,
  title,
  tone = "primary",
  children,
}: ReflectionCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} color={colors[tone]} size={18} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
