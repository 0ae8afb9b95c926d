import { unavailableBilling } from "./adapters/billing";
import { createCrashlyticsReporter } from "./adapters/crashlyticsReporter";
import { deviceAdapters } from "./adapters/deviceAdapters";
import { createHttpTransport } from "./adapters/httpTransport";
import { registerApp } from "./registerApp";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built");

registerApp({
  ...deviceAdapters,
  billing: unavailableBilling,
  crashReporter: createCrashlyticsReporter(),
  http: createHttpTransport(apiUrl),
});
