import type { UseQueryResult } from "@tanstack/react-query";
import { listMemoryNotes } from "../db/memoryNotes";
import { findMessage } from "../db/messages";
import { getPlainText } from "../domain/companion/conversation";
import type { MemoryNote, MemoryNoteInput } from "../domain/memory/memoryNote";
import { removeMemoryNote, saveMemoryNote } from "../services/memory/memoryNotes";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useMemoryNotes(): UseQueryResult<MemoryNote[]> {
  return useDatabaseQuery({
    queryKey: ["memoryNotes"],
    tables: ["memoryNotes"],
    read: listMemoryNotes,
  });
}

/** The initial content of a new note: the text of `messageId`, or nothing. */
export function useNewNoteInput(
  messageId: string | undefined,
): UseQueryResult<MemoryNoteInput> {
  return useDatabaseQuery({
    queryKey: ["memoryNotes", "new", messageId],
    tables: ["messages"],
    read(db) {
      const message = messageId ? findMessage(db, messageId) : null;
      if (!message) return { text: "", conversationId: null };
      return { text: getPlainText(message), conversationId: message.conversationId };
    },
  });
}

export function useSaveMemoryNote(): Mutation<MemoryNoteInput> {
  return useAccountMutation(saveMemoryNote);
}

export function useRemoveMemoryNote(): Mutation<string> {
  return useAccountMutation(removeMemoryNote);
}
