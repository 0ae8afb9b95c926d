import { deviceAccessibility } from "./accessibility";
import { deviceAppLifecycle } from "./appLifecycle";
import { createDeviceAudioOutput } from "./audioOutput";
import { deviceBackButton } from "./backButton";
import { deviceClipboard } from "./clipboard";
import { deviceCryptography } from "./cryptography";
import { deviceDatabaseStorage } from "./databaseStorage";
import { deviceDatePicker } from "./datePicker";
import type { AppDependencies } from "./dependencies";
import { deviceScreenPrivacy } from "./deviceScreenPrivacy";
import { deviceDocumentExchange } from "./documentExchange";
import { deviceFileStorage } from "./fileStorage";
import { deviceHaptics } from "./haptics";
import { deviceSecureStorage, deviceSettingsStorage } from "./keyValueStorage";
import { deviceLinkOpener } from "./linkOpener";
import { deviceLocalization } from "./localization";
import { deviceNetworkMonitor } from "./networkMonitor";
import { fullTextSearchIndex } from "./searchIndex";

/** The adapters for the phone's own capabilities. The entry point adds the external services. */
export const deviceAdapters: Omit<AppDependencies, "billing" | "crashReporter" | "http"> =
  {
    accessibility: deviceAccessibility,
    appLifecycle: deviceAppLifecycle,
    audioOutput: createDeviceAudioOutput(),
    backButton: deviceBackButton,
    clipboard: deviceClipboard,
    cryptography: deviceCryptography,
    databaseStorage: deviceDatabaseStorage,
    datePicker: deviceDatePicker,
    documentExchange: deviceDocumentExchange,
    fileStorage: deviceFileStorage,
    haptics: deviceHaptics,
    linkOpener: deviceLinkOpener,
    localization: deviceLocalization,
    networkMonitor: deviceNetworkMonitor,
    screenPrivacy: deviceScreenPrivacy,
    searchIndex: fullTextSearchIndex,
    secureStorage: deviceSecureStorage,
    settingsStorage: deviceSettingsStorage,
  };
