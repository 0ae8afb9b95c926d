import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

const ICON_MIN_WINDOW_HEIGHT = 640;

interface PageHeadingProps {
  title: string;
  description: ReactNode;
  icon?: IconName;
}

export function PageHeading({ title, description, icon }: PageHeadingProps): ReactNode {
  const showsIcon = useScaledWindow().height >= ICON_MIN_WINDOW_HEIGHT;
  return (
    <View style={styles.heading}>
      {icon && showsIcon && <IconTile icon={icon} />}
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
