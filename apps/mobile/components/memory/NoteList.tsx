import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { MAX_NOTE_COUNT, type MemoryNote } from "../../domain/memory/memoryNote";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { PressableScale } from "../ui/PressableScale";
import { Section } from "../ui/Section";
import { RemoveNoteButton } from "./RemoveNoteButton";

function describeNote(note: MemoryNote, index: number): string {
  // A restore can leave more notes than a request accepts.
  if (index >= MAX_NOTE_COUNT)
    return `Not in use. Only your newest ${MAX_NOTE_COUNT} are sent.`;
  return note.conversationId ? "From a conversation" : "Added by you";
}

interface NoteListProps {
  notes: MemoryNote[];
}

export function NoteList({ notes }: NoteListProps): ReactNode {
  const router = useRouter();
  return (
    <Section
      title={`${Math.min(notes.length, MAX_NOTE_COUNT)} of ${MAX_NOTE_COUNT} notes in use`}
    >
      <View style={styles.list}>
        {notes.map((note, index) => (
          <Card key={note.id} style={styles.card}>
            <PressableScale
              aria-label={`Edit: ${note.text}`}
              // When memory is full this list is on the same route, which `navigate` would reuse.
              onPress={() => router.push(`/memory/edit?id=${note.id}`)}
              style={styles.note}
            >
              <AppText>{note.text}</AppText>
              <AppText variant="caption" color="textMuted">
                {describeNote(note, index)}
              </AppText>
            </PressableScale>
            <RemoveNoteButton note={note} />
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  note: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
});
