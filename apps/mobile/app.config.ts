import type { ExpoConfig } from "expo/config";

const NIGHT_COLOR = "#131233";

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

function getFirebasePlugins(): NonNullable<ExpoConfig["plugins"]> {
  // The Firebase plugins throw without a configuration file. The library then installs its SDK
  // with Swift Package Manager, which requires dynamic frameworks.
  if (!GOOGLE_SERVICES_JSON && !GOOGLE_SERVICES_PLIST) {
    return [["expo-build-properties", { ios: { useFrameworks: "dynamic" } }]];
  }
  return [
    // With Swift Package Manager, the symbol upload reads the plist from a path that Expo does
    // not write.
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "@react-native-firebase/crashlytics",
    "./plugins/withFirebaseStartup",
    [
      "expo-build-properties",
      {
        ios: {
          useFrameworks: "static",
          forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
        },
      },
    ],
  ];
}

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
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: "app.stillmere",
    googleServicesFile: GOOGLE_SERVICES_JSON,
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
    "./plugins/withHiddenRecentsPreview",
    "./plugins/withMediaBackupExclusion",
    ...getFirebasePlugins(),
  ],
};

export default config;
