import { type ReactNode, useState } from "react";
import { useAccountDeletion } from "../../hooks/useAccountDeletion";
import { ListRow } from "../ui/ListRow";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

export function DeleteAccountRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAccountDeletion();
  const openSheet = (): void => setIsConfirming(true);

  function handleClose(): void {
    setIsConfirming(false);
    if (deletion.isError) deletion.reset();
  }

  return (
    <>
      <ListRow
        icon="person-remove"
        label="Delete account"
        value={deletion.isPending ? "Deleting…" : undefined}
        isDestructive
        onPress={openSheet}
      />
      <DeleteAccountSheet
        isOpen={isConfirming}
        onClose={handleClose}
        isDeleting={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onError: openSheet })}
      />
    </>
  );
}
