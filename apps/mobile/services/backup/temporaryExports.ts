import { reportError } from "../errorReporting";
import type { AppRuntime } from "../runtime";

/** Deletes any export that the previous process ended too early to delete. */
export function removeTemporaryExports(runtime: AppRuntime): void {
  try {
    runtime.dependencies.documentExchange.removeTemporaryFiles();
  } catch (error) {
    // A failure must not stop the launch. The next launch tries again.
    reportError(runtime, error);
  }
}
