import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import {
  BACKUP_TABLE_NAMES,
  type MergeCounts,
  type MergeResult,
  sumMergeCounts,
  TABLE_LABELS,
} from "../../domain/backup/backup";
import { formatCount } from "../../domain/text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { ListGroup } from "../ui/ListGroup";
import { PageHeading } from "../ui/PageHeading";

function describeChanges({ addedCount, updatedCount }: MergeCounts): string {
  const parts = [
    addedCount > 0 && `${addedCount.toLocaleString()} added`,
    updatedCount > 0 && `${updatedCount.toLocaleString()} updated`,
  ];
  return parts.filter(Boolean).join(", ");
}

interface RestoreSummaryProps {
  result: MergeResult;
}

export function RestoreSummary({ result }: RestoreSummaryProps): ReactNode {
  const unchangedCount = sumMergeCounts(result, "unchangedCount");
  const orphanCount = sumMergeCounts(result, "orphanCount");
  const rows = BACKUP_TABLE_NAMES.map((name) => ({
    label: TABLE_LABELS[name],
    changes: describeChanges(result[name]),
  })).filter(({ changes }) => changes !== "");
  const title = rows.length === 0 ? "Nothing new to add" : "Your writing is back";

  useAnnouncement(title);

  const orphanNotice = orphanCount > 0 && (
    <Banner
      icon="alert-circle"
      message={`Left out: ${formatCount(orphanCount, "item")} whose conversation or dream is missing from the file.`}
    />
  );

  if (rows.length === 0) {
    return (
      <>
        <EmptyState
          artwork="stones"
          title={title}
          message="This phone already has these entries, or newer versions of them."
        />
        {orphanNotice}
      </>
    );
  }
  return (
    <>
      <PageHeading
        icon="checkmark-circle"
        title={title}
        description="Here is what came from the file."
      />
      {orphanNotice}
      <ListGroup>
        {rows.map(({ label, changes }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${changes}`}
            style={styles.row}
          >
            <AppText variant="bodyMedium">{label}</AppText>
            <AppText variant="label" color="primary">
              {changes}
            </AppText>
          </View>
        ))}
      </ListGroup>
      {unchangedCount > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {formatCount(unchangedCount, "item")} already on this phone stayed unchanged.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
