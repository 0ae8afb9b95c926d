import type { ScreenPrivacy } from "../../adapters/screenPrivacy";

/** A browser has no app switcher. */
export const browserScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => Promise.resolve(),
  disableProtection: () => Promise.resolve(),
};
