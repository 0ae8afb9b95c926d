import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

/** Hides the app's content in the app switcher. */
export interface ScreenPrivacy {
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy =
  Platform.OS === "ios"
    ? {
        enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disableProtection: disableAppSwitcherProtectionAsync,
      }
    : {
        // Android's FLAG_SECURE blanks the preview, and also blocks screenshots.
        enableProtection: preventScreenCaptureAsync,
        disableProtection: allowScreenCaptureAsync,
      };
