import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { formatCount } from "../../domain/text";
import { useMemoryNotes } from "../../hooks/useMemoryNotes";
import { ListRow } from "../ui/ListRow";

export function MemoryRow(): ReactNode {
  const router = useRouter();
  const noteCount = useMemoryNotes().data?.length;
  return (
    <ListRow
      icon="bookmark"
      label="Companion memory"
      value={noteCount ? formatCount(noteCount, "note") : undefined}
      onPress={() => router.navigate("/memory")}
    />
  );
}
