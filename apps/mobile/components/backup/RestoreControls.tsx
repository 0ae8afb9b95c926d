import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/tokens";
import { BackupError, describeBackupError } from "../../domain/backup/backupError";
import { describeError } from "../../domain/requestError";
import type { RestoreState } from "../../hooks/useBackup";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { InlineError } from "../ui/InlineError";
import { ProgressBar } from "../ui/ProgressBar";

function describeFailure(error: Error): string {
  const cause =
    error instanceof BackupError ? describeBackupError(error) : describeError(error);
  return `${cause} Nothing was changed.`;
}

interface RestoreControlsProps {
  restore: RestoreState;
}

export function RestoreControls({ restore }: RestoreControlsProps): ReactNode {
  if (restore.progress !== null) {
    return (
      <Card style={styles.progress}>
        <AppText variant="label">Restoring your writing…</AppText>
        <ProgressBar label="Restoring" fraction={restore.progress} />
      </Card>
    );
  }
  return (
    <>
      {restore.error && <InlineError message={describeFailure(restore.error)} />}
      <Button
        label="Choose a file"
        icon="folder-open"
        isBusy={restore.isPending}
        onPress={restore.chooseFile}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
