import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface PageHeadingProps {
  title: string;
  description: ReactNode;
  icon?: IconName;
}

export function PageHeading({ title, description, icon }: PageHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {icon && <IconTile icon={icon} />}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
});
