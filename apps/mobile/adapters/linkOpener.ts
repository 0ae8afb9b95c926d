import { openURL } from "expo-linking";

export interface LinkOpener {
  /** Resolves to false when no app on the device handles `url`. */
  openUrl(url: string): Promise<boolean>;
}

export const deviceLinkOpener: LinkOpener = {
  openUrl: (url) => openURL(url).catch(() => false),
};
