import { BackupError } from "../domain/backup/backupError";
import { createErrorReport } from "../domain/errorReport";
import { RequestError } from "../domain/requestError";
import type { AppRuntime } from "./runtime";

/** Records a non-fatal error. A failed API call or a refused file is expected, and is not recorded. */
export function reportError(runtime: AppRuntime, error: unknown): void {
  if (error instanceof RequestError || error instanceof BackupError) return;
  runtime.dependencies.crashReporter.recordError(createErrorReport(error));
}

/** Lets `task` run without a caller that waits for it, and reports its failure. */
export function runInBackground(runtime: AppRuntime, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportError(runtime, error));
}

/** Runs `action`, and reports its failure instead of throwing. */
export function runBestEffort(runtime: AppRuntime, action: () => void): void {
  try {
    action();
  } catch (error) {
    reportError(runtime, error);
  }
}
