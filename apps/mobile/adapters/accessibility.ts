import { AccessibilityInfo, type HostInstance } from "react-native";

export interface Accessibility {
  announce(text: string): void;
  moveFocusTo(element: HostInstance): void;
  /** Calls `listener` with the current value and after each change. */
  subscribeToReduceMotion(listener: (isEnabled: boolean) => void): void;
}

export const deviceAccessibility: Accessibility = {
  announce(text) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  },
  moveFocusTo(element) {
    AccessibilityInfo.sendAccessibilityEvent(element, "focus");
  },
  subscribeToReduceMotion(listener) {
    void AccessibilityInfo.isReduceMotionEnabled().then(listener);
    AccessibilityInfo.addEventListener("reduceMotionChanged", listener);
  },
};
