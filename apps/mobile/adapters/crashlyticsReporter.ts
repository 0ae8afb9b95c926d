import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { createErrorReport, createRedactedError } from "../domain/errorReport";
import type { CrashReporter } from "./crashReporter";
import { redactUncaughtErrors, subscribeToUnhandledRejections } from "./uncaughtErrors";

/** Also reports uncaught errors. A build with no Firebase configuration file sends nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  // `getCrashlytics` installs the global handler that `redactUncaughtErrors` has to wrap.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  redactUncaughtErrors();

  const reporter: CrashReporter = {
    recordError(report) {
      if (crashlytics) recordError(crashlytics, createRedactedError(report));
    },
  };
  subscribeToUnhandledRejections((reason) =>
    reporter.recordError(createErrorReport(reason)),
  );
  return reporter;
}
