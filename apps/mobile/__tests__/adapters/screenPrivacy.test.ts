import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { deviceScreenPrivacy } from "../../adapters/deviceScreenPrivacy";

jest.mock("expo-screen-capture", () => ({
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

it.each([
  ["enableProtection", ScreenCapture.enableAppSwitcherProtectionAsync],
  ["disableProtection", ScreenCapture.disableAppSwitcherProtectionAsync],
])("%s calls expo-screen-capture only on iOS", async (method, nativeFunction) => {
  await deviceScreenPrivacy[method]();

  expect(nativeFunction).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
