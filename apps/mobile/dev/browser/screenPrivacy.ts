import type { ScreenPrivacy } from "../../adapters/screenPrivacy";

export const browserScreenPrivacy: ScreenPrivacy = {};
