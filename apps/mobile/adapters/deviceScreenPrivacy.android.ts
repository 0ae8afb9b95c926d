import type { ScreenPrivacy } from "./screenPrivacy";

/**
 * On Android, plugins/withHiddenRecentsPreview.js always hides the preview. expo-screen-capture
 * is not linked there, because it requires the DETECT_SCREEN_CAPTURE permission.
 */
export const deviceScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => Promise.resolve(),
  disableProtection: () => Promise.resolve(),
};
