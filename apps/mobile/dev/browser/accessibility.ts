import { type Accessibility, deviceAccessibility } from "../../adapters/accessibility";

export const browserAccessibility: Accessibility = {
  ...deviceAccessibility,
  announce: () => undefined,
  moveFocusTo(element) {
    if (!(element instanceof HTMLElement)) return;
    element.tabIndex = -1;
    element.style.outline = "none";
    element.focus({ preventScroll: true });
  },
};
