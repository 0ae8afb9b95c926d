import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";

interface PatternCardProps {
  title: string;
  summary: string;
  children?: ReactNode;
}

export function PatternCard({ title, summary, children }: PatternCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
