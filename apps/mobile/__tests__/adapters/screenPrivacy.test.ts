import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { deviceScreenPrivacy } from "../../adapters/screenPrivacy";

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  [
    "enableProtection",
    { ios: "enableAppSwitcherProtectionAsync", android: "preventScreenCaptureAsync" },
  ],
  [
    "disableProtection",
    { ios: "disableAppSwitcherProtectionAsync", android: "allowScreenCaptureAsync" },
  ],
])(
  "%s calls the function that the platform implements",
  async (method, functionNames) => {
    await deviceScreenPrivacy[method]();

    expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
  },
);
