import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { FadeIn } from "../ui/FadeIn";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";

interface PlayerNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  /** The notice's buttons. */
  children: ReactNode;
}

export function PlayerNotice({
  icon,
  title,
  message,
  children,
}: PlayerNoticeProps): ReactNode {
  return (
    <FadeIn style={styles.notice}>
      <View style={styles.summary}>
        <IconTile icon={icon} tint={ARTWORK_COLORS.moonlight} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, paddingVertical: SPACING.sm },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: ARTWORK_COLORS.translucentFill,
  },
  text: { flex: 1 },
});
