import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useGoBack } from "./useBackNavigation";

export interface DiscardGuard {
  phase: "editing" | "confirmingDiscard" | "closing";
  keepEditing: () => void;
  /** Leaves the screen without asking. */
  closeScreen: () => void;
}

/** Stops every way of leaving a screen with unsaved changes. Pair it with `DiscardChangesSheet`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const goBack = useGoBack();
  const [phase, setPhase] = useState<DiscardGuard["phase"]>("editing");
  const allowRemoval = usePreventRemove(hasUnsavedChanges && phase !== "closing", () =>
    setPhase("confirmingDiscard"),
  );

  return {
    phase,
    keepEditing: () => setPhase("editing"),
    closeScreen() {
      setPhase("closing");
      allowRemoval();
      goBack();
    },
  };
}
