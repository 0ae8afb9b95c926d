import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { BACKUP_FORMAT } from "../../domain/backup/backup";
import { AppText } from "../ui/AppText";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListGroup } from "../ui/ListGroup";

const NOTES: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "document-text",
    title: "Find your export",
    text: `Its name starts with ${BACKUP_FORMAT}.`,
  },
  {
    icon: "layers",
    title: "Newer writing stays",
    text: "The file is added to what is here, and nothing is added twice.",
  },
  {
    icon: "lock-closed",
    title: "Read on this phone",
    text: "The file is never uploaded.",
  },
];

export function RestoreGuide(): ReactNode {
  return (
    <ListGroup>
      {NOTES.map(({ icon, title, text }) => (
        <View key={icon} style={styles.note}>
          <IconTile icon={icon} size={34} />
          <View style={styles.text}>
            <AppText variant="bodyMedium">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
