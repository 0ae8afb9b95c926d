import type { ExpoConfig } from "expo/config";

const NIGHT_COLOR = "#131233";

const config: ExpoConfig = {
  name: "Stillmere",
  slug: "stillmere",
  scheme: "stillmere",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  backgroundColor: NIGHT_COLOR,
  ios: {
    bundleIdentifier: "app.stillmere",
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: "app.stillmere",
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/logo.png", backgroundColor: NIGHT_COLOR },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-sqlite", { useSQLCipher: true }],
    [
      "expo-splash-screen",
      { image: "./assets/logo.png", imageWidth: 200, backgroundColor: NIGHT_COLOR },
    ],
  ],
};

export default config;
