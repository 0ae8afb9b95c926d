import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import {
  type ConversationMessage,
  getPlainText,
} from "../../domain/companion/conversation";
import { collapseWhitespace } from "../../domain/text";
import { useCopyText } from "../../hooks/useClipboard";
import { AppText } from "../ui/AppText";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { ReportSheet } from "./ReportSheet";

interface MessageMenuProps {
  message: ConversationMessage;
  onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps): ReactNode {
  const router = useRouter();
  const copyText = useCopyText();
  const [isReporting, setIsReporting] = useState(false);
  const isReply = message.role === "assistant";
  const text = getPlainText(message);

  function handleCopy(): void {
    copyText.mutate(text);
    onClose();
  }

  function handleRemember(): void {
    onClose();
    router.navigate(`/memory/edit?messageId=${message.id}`);
  }

  if (isReporting) return <ReportSheet onClose={onClose} />;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={isReply ? "Companion's reply" : "Your message"}
    >
      <AppText color="textMuted" numberOfLines={2}>
        {collapseWhitespace(text)}
      </AppText>
      <ListGroup>
        <ListRow icon="copy" label="Copy" trailing={null} onPress={handleCopy} />
        <ListRow icon="bookmark" label="Remember this" onPress={handleRemember} />
        {isReply && (
          <ListRow
            icon="flag"
            label="Report this reply"
            onPress={() => setIsReporting(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
