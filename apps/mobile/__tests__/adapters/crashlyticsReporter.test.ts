import { AxiosError } from "axios";
import Sqlite from "better-sqlite3";
import { createErrorReport } from "../../domain/errorReport";

const MARKER = "PRIVATE_MARKER";

/** Runs the library's real JavaScript on a fake of its native modules. */
function startReporter({ hasConfiguration = true, isCollectionEnabled = true } = {}) {
  jest.resetModules();
  const sendToFirebase = jest.fn().mockResolvedValue(undefined);
  const defaultApp = { appConfig: { name: "[DEFAULT]" }, options: {} };
  const nativeModules = {
    NativeRNFBTurboApp: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      NATIVE_FIREBASE_APPS: hasConfiguration ? [defaultApp] : [],
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: isCollectionEnabled,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
      setAttribute: jest.fn().mockResolvedValue(undefined),
      logPromise: sendToFirebase,
      recordErrorPromise: sendToFirebase,
      crashWithStackPromise: sendToFirebase,
    },
  };
  const { TurboModuleRegistry } = jest.requireActual("react-native");
  jest
    .spyOn(TurboModuleRegistry, "get")
    .mockImplementation((name) => nativeModules[name]);
  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };

  const reporter = jest
    .requireActual("../../adapters/crashlyticsReporter")
    .createCrashlyticsReporter();

  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  const errorPaths = {
    "non-fatal error": (error) => reporter.recordError(createErrorReport(error)),
    "uncaught error": (error) => ErrorUtils.reportFatalError(error),
    "unhandled rejection": (error) => onUnhandled(1, error),
  };
  async function raiseError(path, error) {
    errorPaths[path](error);
    await new Promise(setImmediate);
  }
  return { raiseError, sendToFirebase, reactNativeHandler };
}

/** SQLite quotes the offending text in its message. */
function createDatabaseError() {
  try {
    new Sqlite(":memory:").prepare("SELECT json_extract('{}', ?)").get(MARKER);
  } catch (error) {
    expect(error.message).toContain(MARKER);
    return error;
  }
}

describe.each(["non-fatal error", "uncaught error", "unhandled rejection"])(
  "%s",
  (path) => {
    it.each([
      ["database error", createDatabaseError],
      [
        "failed HTTP request",
        () => new AxiosError(MARKER, "ERR_BAD_REQUEST", { data: MARKER }),
      ],
      [
        "multi-line message",
        () => new Error(`I wrote\n    at ${MARKER} (diary.js:1:2)\n${MARKER}`),
      ],
      ["thrown string", () => MARKER],
    ])("is sent without the text of a %s", async (_source, createError) => {
      const { raiseError, sendToFirebase } = startReporter();

      await raiseError(path, createError());

      expect(sendToFirebase).toHaveBeenCalledTimes(1);
      expect(JSON.stringify(sendToFirebase.mock.calls)).not.toContain(MARKER);
    });

    it("is sent with its type, code and stack frames", async () => {
      const { raiseError, sendToFirebase } = startReporter();

      await raiseError(path, Object.assign(new TypeError(MARKER), { code: "ERR_DISK" }));

      const [{ message, frames }] = sendToFirebase.mock.lastCall;
      expect(message).toBe("TypeError (ERR_DISK)");
      expect(frames[0].file).toContain("crashlyticsReporter.test.ts");
    });

    it("is not sent by a build with no Firebase configuration", async () => {
      const { raiseError, sendToFirebase } = startReporter({ hasConfiguration: false });

      await raiseError(path, new Error(MARKER));

      expect(sendToFirebase).not.toHaveBeenCalled();
    });
  },
);

it.each([{ hasConfiguration: false }, { isCollectionEnabled: false }])(
  "passes React Native a redacted fatal error with %j",
  async (options) => {
    const { raiseError, reactNativeHandler } = startReporter(options);

    await raiseError("uncaught error", new RangeError(MARKER));

    expect(reactNativeHandler).toHaveBeenCalledWith(
      expect.objectContaining({
        message: "RangeError",
        stack: expect.not.stringContaining(MARKER),
      }),
      true,
    );
  },
);
