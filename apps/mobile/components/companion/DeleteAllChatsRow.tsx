import { type ReactNode, useState } from "react";
import { useRemoveAllConversations } from "../../hooks/useConversations";
import { useShowToast } from "../../hooks/useOverlays";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ListRow } from "../ui/ListRow";

export function DeleteAllChatsRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeAllConversations = useRemoveAllConversations();
  const showToast = useShowToast();

  function handleDeleted(): void {
    setIsConfirming(false);
    showToast("All chats deleted");
  }

  return (
    <>
      <ListRow
        icon="chatbubbles"
        label="Delete all chats"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete all chats?"
        message="Every conversation will be removed from this phone, with your unsent drafts and the memory notes saved from chats. Your dreams stay. This can't be undone."
        confirmLabel="Delete all chats"
        isBusy={removeAllConversations.isPending}
        onConfirm={() =>
          removeAllConversations.mutate(undefined, { onSuccess: handleDeleted })
        }
      />
    </>
  );
}
