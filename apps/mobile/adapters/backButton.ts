import { BackHandler } from "react-native";

export interface BackButton {
  /** Replaces Android's back action with `handler` until the returned function is called. */
  intercept(handler: () => void): () => void;
}

export const deviceBackButton: BackButton = {
  intercept(handler) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
