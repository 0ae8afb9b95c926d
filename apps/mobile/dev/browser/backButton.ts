import type { BackButton } from "../../adapters/backButton";

/** The Escape key stands in for Android's back button. */
export const browserBackButton: BackButton = {
  intercept(handler) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === "Escape") handler();
    }
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  },
};
