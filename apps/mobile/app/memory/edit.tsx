import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NoteEditor } from "../../components/memory/NoteEditor";
import { NoteList } from "../../components/memory/NoteList";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { PageHeading } from "../../components/ui/PageHeading";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { MAX_NOTE_COUNT } from "../../domain/memory/memoryNote";
import { formatCount } from "../../domain/text";
import { useMemoryNotes, useNewNoteInput } from "../../hooks/useMemoryNotes";

export default function EditNoteScreen(): ReactNode {
  const { id, messageId } = useLocalSearchParams<{ id?: string; messageId?: string }>();
  const notesQuery = useMemoryNotes();
  const newNoteQuery = useNewNoteInput(messageId);
  if (!notesQuery.isSuccess) return <QueryFallbackScreen query={notesQuery} />;
  if (!newNoteQuery.isSuccess) return <QueryFallbackScreen query={newNoteQuery} />;

  const notes = notesQuery.data;
  const existingNote = notes.find((note) => note.id === id);
  if (existingNote || notes.length < MAX_NOTE_COUNT) {
    return <NoteEditor note={existingNote ?? newNoteQuery.data} />;
  }
  const excessCount = notes.length + 1 - MAX_NOTE_COUNT;
  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageHeading
        title="Memory is full"
        description={`Forget ${formatCount(excessCount, "note")} to make room for a new one.`}
      />
      <NoteList notes={notes} />
    </ScrollScreen>
  );
}
