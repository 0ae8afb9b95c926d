import type { ReactNode } from "react";
import { useSignOut } from "../../hooks/useSession";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import type { SheetProps } from "../ui/Sheet";

export function SignOutSheet(
  sheetProps: Pick<SheetProps, "isOpen" | "onClose">,
): ReactNode {
  const signOut = useSignOut();
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="log-out"
      tone="primary"
      title="Sign out of Stillmere?"
      message="Your writing stays on this phone, encrypted, and will be here when you sign in again."
      confirmLabel="Sign out"
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
    />
  );
}
