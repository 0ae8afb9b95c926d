import { createErrorReport } from "../domain/errorReport";
import { RequestError } from "../domain/requestError";
import type { AppRuntime } from "./runtime";

/** Records a non-fatal error. A failed API call is an expected outcome and is not recorded. */
export function reportError(runtime: AppRuntime, error: unknown): void {
  if (error instanceof RequestError) return;
  runtime.dependencies.crashReporter.recordError(createErrorReport(error));
}

/** Lets `task` run without a caller that waits for it, and reports its failure. */
export function runInBackground(runtime: AppRuntime, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportError(runtime, error));
}
