import { useState } from "react";
import type { MergeResult } from "../domain/backup/backup";
import { BackupError } from "../domain/backup/backupError";
import { exportBackup } from "../services/backup/exportBackup";
import { restoreBackup } from "../services/backup/restoreBackup";
import type { Account } from "../services/runtime";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

export function useExportBackup(): Mutation {
  return useAccountMutation(exportBackup);
}

export interface RestoreState {
  chooseFile: () => void;
  isPending: boolean;
  /** From 0 to 1 while a picked file is being restored, and null otherwise. */
  progress: number | null;
  result: MergeResult | null;
  error: Error | null;
}

export function useRestoreBackup(): RestoreState {
  const [progress, setProgress] = useState<number | null>(null);

  async function runRestore(account: Account): Promise<MergeResult | BackupError | null> {
    setProgress(null);
    try {
      return await restoreBackup(account, setProgress);
    } catch (error) {
      // A refused file is an expected outcome, and a thrown error would be a crash report.
      if (error instanceof BackupError) return error;
      throw error;
    }
  }

  const {
    data = null,
    error,
    isPending,
    mutate,
  } = useAccountMutation(runRestore, { showsErrorInline: true });
  const outcome =
    data instanceof BackupError ? { result: null, error: data } : { result: data, error };
  return {
    ...outcome,
    chooseFile: mutate,
    isPending,
    progress: isPending ? progress : null,
  };
}
