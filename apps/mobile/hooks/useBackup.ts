import { useState } from "react";
import type { MergeResult } from "../domain/backup/backup";
import { exportBackup } from "../services/backup/exportBackup";
import { restoreBackup } from "../services/backup/restoreBackup";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

export function useExportBackup(): Mutation {
  return useAccountMutation(exportBackup);
}

interface RestoreState {
  restore: Mutation<void, MergeResult | null>;
  /** From 0 to 1 while a picked file is being restored, and null otherwise. */
  progress: number | null;
}

export function useRestoreBackup(): RestoreState {
  const [progress, setProgress] = useState<number | null>(null);
  const restore = useAccountMutation(
    (account) => {
      setProgress(null);
      return restoreBackup(account, setProgress);
    },
    { showsErrorInline: true },
  );
  return { restore, progress: restore.isPending ? progress : null };
}
