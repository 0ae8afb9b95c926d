import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText, type AppTextProps } from "./AppText";

export function SectionTitle(textProps: AppTextProps): ReactNode {
  return <AppText role="heading" variant="overline" color="textMuted" {...textProps} />;
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
