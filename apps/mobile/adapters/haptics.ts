import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
