import { type ReactNode, useState } from "react";
import type { MemoryNote } from "../../domain/memory/memoryNote";
import { useRemoveMemoryNote } from "../../hooks/useMemoryNotes";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { IconButton } from "../ui/IconButton";

interface RemoveNoteButtonProps {
  note: MemoryNote;
}

export function RemoveNoteButton({ note }: RemoveNoteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeNote = useRemoveMemoryNote();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Forget: ${note.text}`}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Forget this note?"
        message={`“${note.text}” will be deleted, and your companion will no longer see it.`}
        confirmLabel="Forget note"
        isBusy={removeNote.isPending}
        onConfirm={() => removeNote.mutate(note.id)}
      />
    </>
  );
}
