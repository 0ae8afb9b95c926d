import type { ConversationMessage } from "../companion/conversation";
import type { BackupTables } from "./backup";

/** Gives the profile to `owner`, and fails the requests that were in flight at export. */
export function normalizeBackup(
  tables: BackupTables,
  owner: { userId: string; email: string },
): BackupTables {
  return {
    ...tables,
    profiles: tables.profiles.map((profile) => ({
      ...profile,
      id: owner.userId,
      email: owner.email,
    })),
    messages: tables.messages.flatMap(normalizeMessage),
    interpretations: tables.interpretations.map((interpretation) =>
      interpretation.status === "pending"
        ? { ...interpretation, status: "failed" }
        : interpretation,
    ),
  };
}

/** A reply that had no text yet is dropped, because there is nothing to continue. */
function normalizeMessage(message: ConversationMessage): ConversationMessage[] {
  if (message.status === "done" || message.status === "failed") return [message];
  return message.text.trim() === "" ? [] : [{ ...message, status: "failed" }];
}
