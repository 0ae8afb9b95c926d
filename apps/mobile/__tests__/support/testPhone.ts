import { createHash, randomBytes, randomUUID } from "node:crypto";
import { fullTextSearchIndex } from "../../adapters/searchIndex";
import { createFakeAudioOutput } from "./fakes/audioOutput";
import { createFakeBackButton } from "./fakes/backButton";
import { createFakeBilling } from "./fakes/billing";
import { createFakeDatabaseStorage } from "./fakes/databaseStorage";
import { createFakeDatePicker } from "./fakes/datePicker";
import { createFakeDocumentExchange } from "./fakes/documentExchange";
import { createFakeFileStorage } from "./fakes/fileStorage";
import { createFakeKeyValueStorage } from "./fakes/keyValueStorage";
import { createObservable } from "./fakes/observable";
import { createFakeScreenPrivacy } from "./fakes/screenPrivacy";

/** `AppDependencies` made of fakes, with the controls that a test needs. */
export function createTestPhone(server) {
  const reduceMotion = createObservable(false);
  const appLifecycle = createObservable("active");
  const networkMonitor = createObservable(true);
  const http = server.createTransport(networkMonitor);
  const killListeners = [];
  /** Lets a fake drop what a real adapter loses with the process. */
  const onKill = (listener) => killListeners.push(listener);

  return {
    accessibility: {
      announce: jest.fn(),
      moveFocusTo: jest.fn(),
      subscribeToReduceMotion: reduceMotion.subscribe,
    },
    appLifecycle,
    audioOutput: createFakeAudioOutput({ onKill }),
    backButton: createFakeBackButton(),
    billing: createFakeBilling({ networkMonitor }),
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    crashReporter: { recordError: jest.fn() },
    cryptography: {
      createUuid: () => randomUUID(),
      createRandomHex: (byteCount) => randomBytes(byteCount).toString("hex"),
      computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
    },
    databaseStorage: createFakeDatabaseStorage({ onKill }),
    datePicker: createFakeDatePicker(),
    documentExchange: createFakeDocumentExchange(),
    fileStorage: createFakeFileStorage({ http }),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    http,
    linkOpener: { openUrl: jest.fn().mockResolvedValue(true) },
    localization: {
      getLocale: jest.fn(() => ({
        languageTag: "en-GB",
        regionCode: "US",
        uses24HourClock: true,
      })),
    },
    networkMonitor,
    screenPrivacy: createFakeScreenPrivacy(),
    searchIndex: fullTextSearchIndex,
    secureStorage: createFakeKeyValueStorage(),
    settingsStorage: createFakeKeyValueStorage(),

    reduceMotion,
    /** Ends the process: no timer, device event or response reaches the old instance again. */
    killApp() {
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      server.dropConnections();
      [reduceMotion, appLifecycle, networkMonitor].forEach((source) =>
        source.removeListeners(),
      );
      killListeners.forEach((listener) => listener());
    },
  };
}
