import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { NoteList } from "../../components/memory/NoteList";
import { Button, type ButtonProps } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { PageHeading } from "../../components/ui/PageHeading";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { useMemoryNotes } from "../../hooks/useMemoryNotes";

export default function MemoryScreen(): ReactNode {
  const router = useRouter();
  const notesQuery = useMemoryNotes();
  const addAction: ButtonProps = {
    label: "Add a note",
    icon: "add",
    onPress: () => router.navigate("/memory/edit"),
  };

  if (!notesQuery.isSuccess) return <QueryFallbackScreen query={notesQuery} />;
  if (notesQuery.data.length === 0) {
    return (
      <ScrollScreen header={<NavigationBar title="Companion memory" />}>
        <EmptyState
          artwork="stones"
          title="Nothing is remembered unless you ask"
          message="Add a note here, or choose “Remember this” on a message."
          action={addAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={<NavigationBar />} footer={<Button {...addAction} />}>
      <PageHeading
        title="Companion memory"
        description="These notes are kept on this phone. They go with each message and dream you send, so replies can fit your life."
      />
      <NoteList notes={notesQuery.data} />
    </ScrollScreen>
  );
}
