import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/tokens";
import { MAX_NOTE_COUNT, type MemoryNote } from "../../domain/memory/memoryNote";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { PressableScale } from "../ui/PressableScale";
import { Section } from "../ui/Section";
import { RemoveNoteButton } from "./RemoveNoteButton";

interface NoteListProps {
  notes: MemoryNote[];
}

export function NoteList({ notes }: NoteListProps): ReactNode {
  const router = useRouter();
  return (
    <Section title={`${notes.length} of ${MAX_NOTE_COUNT} notes`}>
      {notes.map((note) => (
        <Card key={note.id} style={styles.card}>
          <PressableScale
            aria-label={`Edit: ${note.text}`}
            onPress={() => router.push(`/memory/edit?id=${note.id}`)}
            style={styles.note}
          >
            <AppText>{note.text}</AppText>
            <AppText variant="caption" color="textMuted">
              {note.conversationId ? "From a conversation" : "Added by you"}
            </AppText>
          </PressableScale>
          <RemoveNoteButton note={note} />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  note: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
});
