import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useDependencies } from "../../context/RuntimeContext";
import {
  type MemoryNoteInput,
  NOTE_MAX_LENGTH,
  noteFormSchema,
} from "../../domain/memory/memoryNote";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSaveMemoryNote } from "../../hooks/useMemoryNotes";
import { useShowToast } from "../../hooks/useOverlays";
import { Button } from "../ui/Button";
import { DiscardChangesSheet } from "../ui/DiscardChangesSheet";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { ScrollScreen } from "../ui/ScrollScreen";
import { TextField } from "../ui/TextField";

interface NoteEditorProps {
  note: MemoryNoteInput;
}

export function NoteEditor({ note }: NoteEditorProps): ReactNode {
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const saveNote = useSaveMemoryNote();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    values: { text: note.text },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "text" });
  const guard = useDiscardGuard(formState.isDirty);

  function handleSaved(): void {
    showToast("Note saved");
    guard.closeScreen();
  }

  const submitForm = handleSubmit(({ text }) => {
    haptics.playImpact();
    saveNote.mutate({ ...note, text }, { onSuccess: handleSaved });
  });

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button
          label="Save"
          isBusy={saveNote.isPending || saveNote.isSuccess}
          onPress={() => void submitForm()}
        />
      }
    >
      <PageHeading
        title={note.id ? "Edit this note" : "Remember this"}
        description="Keep the part that matters. You can change it in Profile at any time."
      />
      <TextField
        ref={ref}
        label="Note"
        placeholder="I'm caring for my father this year"
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        characterLimit={NOTE_MAX_LENGTH}
        autoFocus={note.text === ""}
        multiline
      />
      <DiscardChangesSheet guard={guard} />
    </ScrollScreen>
  );
}
