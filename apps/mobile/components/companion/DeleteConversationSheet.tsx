import type { ReactNode } from "react";
import type { Conversation } from "../../domain/companion/conversation";
import { useRemoveConversation } from "../../hooks/useConversations";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

interface DeleteConversationSheetProps {
  conversation: Conversation;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteConversationSheet({
  conversation,
  onClose,
  onDeleted,
}: DeleteConversationSheetProps): ReactNode {
  const removeConversation = useRemoveConversation();
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title="Delete this conversation?"
      message={`“${conversation.title}” will be removed from this phone, with any memory notes saved from it. This can't be undone.`}
      confirmLabel="Delete conversation"
      isBusy={removeConversation.isPending}
      onConfirm={() =>
        removeConversation.mutate(conversation.id, { onSuccess: onDeleted })
      }
    />
  );
}
