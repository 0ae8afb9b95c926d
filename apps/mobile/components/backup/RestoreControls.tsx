import type { ReactNode } from "react";
import { BackupError, describeBackupError } from "../../domain/backup/backupError";
import { describeError } from "../../domain/requestError";
import type { RestoreState } from "../../hooks/useBackup";
import { Button } from "../ui/Button";
import { InlineError } from "../ui/InlineError";
import { RestoreProgress } from "./RestoreProgress";

function describeFailure(error: Error): string {
  const cause =
    error instanceof BackupError ? describeBackupError(error) : describeError(error);
  return `${cause} Nothing was changed.`;
}

interface RestoreControlsProps {
  restore: RestoreState;
}

export function RestoreControls({ restore }: RestoreControlsProps): ReactNode {
  if (restore.progress !== null) return <RestoreProgress fraction={restore.progress} />;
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
