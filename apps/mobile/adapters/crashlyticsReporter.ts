import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import type { CrashReporter } from "./crashReporter";

export function createCrashlyticsReporter(): CrashReporter {
  return {
    recordError: (report) => recordError(getCrashlytics(), new Error(report.type)),
  };
}
