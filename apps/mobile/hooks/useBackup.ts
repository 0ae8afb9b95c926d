import type { MergeResult } from "../domain/backup/backup";
import { exportBackup } from "../services/backup/exportBackup";
import { restoreBackup } from "../services/backup/restoreBackup";
import { useAccountMutation } from "./useAccountMutation";
import { useProgressTask } from "./useProgressTask";

export interface ExportState {
  startExport: () => void;
  cancelExport: () => void;
  isPending: boolean;
  /** Replaces the export button's label while the export runs. */
  progressLabel: string | null;
}

export function useExportBackup(onFinished?: () => void): ExportState {
  const { progress, runTask, cancelTask } = useProgressTask("Export cancelled");
  const { isPending, mutate } = useAccountMutation((account) =>
    runTask((onProgress) => exportBackup(account, onProgress)),
  );
  return {
    startExport: () => mutate(undefined, { onSuccess: onFinished }),
    cancelExport: cancelTask,
    isPending,
    progressLabel: progress === null ? null : `Exporting… ${Math.round(progress * 100)}%`,
  };
}

export interface RestoreState {
  chooseFile: () => void;
  isPending: boolean;
  /** Below 1 while a picked file is validated, 1 while it is merged, and null otherwise. */
  progress: number | null;
  result: MergeResult | null;
  error: Error | null;
}

export function useRestoreBackup(): RestoreState {
  const { progress, runTask } = useProgressTask(
    "Restore cancelled. Nothing was changed.",
  );
  const { data, error, isPending, mutate } = useAccountMutation(
    (account) => runTask((onProgress) => restoreBackup(account, onProgress)),
    { showsErrorInline: true },
  );
  return { chooseFile: mutate, isPending, progress, result: data ?? null, error };
}
