import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { ConversationRow } from "../../components/companion/ConversationRow";
import { DeleteConversationSheet } from "../../components/companion/DeleteConversationSheet";
import { TabHeader } from "../../components/shell/TabHeader";
import { TabList } from "../../components/shell/TabList";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import {
  type Conversation,
  NEW_CONVERSATION_ID,
} from "../../domain/companion/conversation";
import { getRecencyTitle } from "../../domain/companion/timeline";
import { useConversationPreviews } from "../../hooks/useConversations";
import { useCurrentTime } from "../../hooks/useCurrentTime";

export default function CompanionScreen(): ReactNode {
  const router = useRouter();
  const now = useCurrentTime();
  const previews = useConversationPreviews();
  const [conversationToDelete, setConversationToDelete] = useState<Conversation | null>(
    null,
  );
  const handleCloseSheet = (): void => setConversationToDelete(null);

  return (
    <Screen>
      <TabHeader
        title="Companion"
        subtitle="Your reflections stay on this phone"
        actions={
          <IconButton
            icon="search"
            label="Search"
            onPress={() => router.navigate("/search")}
          />
        }
      />
      <TabList
        pagedRows={previews}
        getSectionTitle={({ updatedAt }) => getRecencyTitle(new Date(updatedAt), now)}
        renderRow={(conversation) => (
          <ConversationRow
            conversation={conversation}
            now={now}
            onDelete={() => setConversationToDelete(conversation)}
          />
        )}
        emptyState={{
          artwork: "lanterns",
          title: "Start your first reflection.",
          message: "Bring a worry, a small joy, or something you can't quite name yet.",
        }}
        createAction={{
          label: "New conversation",
          onPress: () => router.navigate(`/conversation/${NEW_CONVERSATION_ID}`),
        }}
      />
      {conversationToDelete && (
        <DeleteConversationSheet
          conversation={conversationToDelete}
          onClose={handleCloseSheet}
          onDeleted={handleCloseSheet}
        />
      )}
    </Screen>
  );
}
