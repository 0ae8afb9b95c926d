import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DreamEditor } from "../../components/dreams/DreamEditor";
import { MissingDream } from "../../components/dreams/MissingDream";
import { useDreamEditorSession } from "../../hooks/useDreamEditor";

export default function DreamEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const session = useDreamEditorSession(id);
  return session ? <DreamEditor session={session} /> : <MissingDream />;
}
