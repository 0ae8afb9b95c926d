import type { ReactNode } from "react";
import type { DiscardGuard } from "../../hooks/useDiscardGuard";
import { ConfirmationSheet } from "./ConfirmationSheet";

interface DiscardChangesSheetProps {
  guard: DiscardGuard;
}

export function DiscardChangesSheet({ guard }: DiscardChangesSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      isOpen={guard.phase === "confirmingDiscard"}
      onClose={guard.keepEditing}
      title="Discard your changes?"
      message="What you changed here hasn't been saved."
      confirmLabel="Discard changes"
      onConfirm={guard.closeScreen}
    />
  );
}
