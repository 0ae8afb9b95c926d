import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SPACING } from "../../constants/tokens";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { FadeIn } from "../ui/FadeIn";
import type { IconName } from "../ui/Icon";
import { InfoRow } from "../ui/InfoRow";

interface PlayerNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  /** Whether a screen reader speaks the notice when it appears. */
  isAnnounced?: boolean;
  /** The notice's buttons. */
  children: ReactNode;
}

export function PlayerNotice({
  icon,
  title,
  message,
  isAnnounced = false,
  children,
}: PlayerNoticeProps): ReactNode {
  useAnnouncement(isAnnounced ? `${title}. ${message}` : null);

  return (
    <FadeIn style={styles.notice}>
      <InfoRow
        icon={icon}
        title={title}
        message={message}
        tint={ARTWORK_COLORS.moonlight}
        style={styles.summary}
      />
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, paddingVertical: SPACING.sm },
  summary: {
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: ARTWORK_COLORS.translucentFill,
  },
});
