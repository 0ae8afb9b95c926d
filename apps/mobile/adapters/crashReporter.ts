import type { ErrorReport } from "../domain/errorReport";

export interface CrashReporter {
  recordError(report: ErrorReport): void;
}
