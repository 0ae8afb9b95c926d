import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useBackButtonHandler } from "../../hooks/useBackNavigation";

interface ScreenOverlayProps {
  /** Replaces Android's back action and VoiceOver's escape gesture. */
  onBack: () => void;
  children: ReactNode;
}

/** A full screen above the navigator. */
export function ScreenOverlay({ onBack, children }: ScreenOverlayProps): ReactNode {
  useBackButtonHandler(onBack);
  return (
    <View onAccessibilityEscape={onBack} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
