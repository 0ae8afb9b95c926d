import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type TextVariant } from "../../constants/tokens";
import { AppText } from "./AppText";

interface CenteredHeadingProps {
  title: string;
  titleVariant: TextVariant;
  message: string;
}

export function CenteredHeading({
  title,
  titleVariant,
  message,
}: CenteredHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={titleVariant} align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "center", width: "100%", maxWidth: 300, gap: SPACING.sm },
});
