import { type ReactNode, useState } from "react";
import { useSignOut } from "../../hooks/useSession";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ListRow } from "../ui/ListRow";

export function SignOutRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <ListRow icon="log-out" label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="log-out"
        tone="primary"
        title="Sign out of Stillmere?"
        message="Your writing stays on this phone, encrypted, and will be here when you sign in again."
        confirmLabel="Sign out"
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
      />
    </>
  );
}
