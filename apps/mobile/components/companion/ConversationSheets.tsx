import type { Perspective } from "@stillmere/shared/api";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import type { Conversation } from "../../domain/companion/conversation";
import { PERSPECTIVE_TEXTS } from "../../domain/companion/perspective";
import { useGoBack } from "../../hooks/useBackNavigation";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { DeleteConversationSheet } from "./DeleteConversationSheet";
import { PerspectiveSheet } from "./PerspectiveSheet";

export type ConversationSheetName = "menu" | "perspective" | "delete";

interface ConversationSheetsProps {
  /** Null before the first message. */
  conversation: Conversation | null;
  perspective: Perspective;
  openSheet: ConversationSheetName | null;
  onChangeSheet: (sheet: ConversationSheetName | null) => void;
  onSelectPerspective: (perspective: Perspective) => void;
}

/** The conversation's menu, and the sheets that it leads to. */
export function ConversationSheets({
  conversation,
  perspective,
  openSheet,
  onChangeSheet,
  onSelectPerspective,
}: ConversationSheetsProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const handleClose = (): void => onChangeSheet(null);

  function handleNavigate(route: string): void {
    handleClose();
    router.navigate(route);
  }

  function handleDeleted(): void {
    handleClose();
    goBack();
  }

  return (
    <>
      <Sheet
        isOpen={openSheet === "menu"}
        onClose={handleClose}
        title="This conversation"
        message={conversation?.title}
      >
        <ListGroup>
          <ListRow
            icon="compass"
            label="Perspective"
            value={PERSPECTIVE_TEXTS[perspective].title}
            onPress={() => onChangeSheet("perspective")}
          />
          {conversation?.dreamId && (
            <ListRow
              icon="moon"
              label="Read the dream"
              onPress={() => handleNavigate(`/dream/${conversation.dreamId}`)}
            />
          )}
          <ListRow
            icon="bookmark"
            label="Companion memory"
            onPress={() => handleNavigate("/memory")}
          />
          {conversation && (
            <ListRow
              icon="trash"
              label="Delete conversation"
              isDestructive
              onPress={() => onChangeSheet("delete")}
            />
          )}
        </ListGroup>
      </Sheet>
      <PerspectiveSheet
        isOpen={openSheet === "perspective"}
        onClose={handleClose}
        selectedPerspective={perspective}
        onSelect={onSelectPerspective}
      />
      {conversation && openSheet === "delete" && (
        <DeleteConversationSheet
          conversation={conversation}
          onClose={handleClose}
          onDeleted={handleDeleted}
        />
      )}
    </>
  );
}
