import "@expo/metro-runtime";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { deviceAdapters } from "../adapters/deviceAdapters";
import { createHttpTransport } from "../adapters/httpTransport";
import { registerApp } from "../registerApp";
import { browserAdapters } from "./browser/browserAdapters";
import { createDevBilling } from "./devBilling";
import { addSampleData } from "./sampleData/addSampleData";

const DEV_API_PORT = 8000;

/** The API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  return configuredUrl ?? `http://${hostname}:${DEV_API_PORT}`;
}

registerApp(
  addSampleData({
    ...deviceAdapters,
    ...(Platform.OS === "web" ? browserAdapters : {}),
    billing: createDevBilling(),
    crashReporter: {
      recordError: (report) => console.error(JSON.stringify(report, null, 2)),
    },
    http: createHttpTransport(getApiUrl()),
  }),
);
