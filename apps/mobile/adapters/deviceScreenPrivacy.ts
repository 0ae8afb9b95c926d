import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from "expo-screen-capture";
import type { ScreenPrivacy } from "./screenPrivacy";

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  disableProtection: disableAppSwitcherProtectionAsync,
};
