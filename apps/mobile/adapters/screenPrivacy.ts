/** Hides the app's content in the app switcher. */
export interface ScreenPrivacy {
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
