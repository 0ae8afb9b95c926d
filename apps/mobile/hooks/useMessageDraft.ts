import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import type { MessageContent } from "../domain/companion/conversation";
import { editDraft, getDraft, saveDraft } from "../services/companion/drafts";
import { createDraftWriter } from "../services/draftWriter";
import { useDraftFlush } from "./useDraftFlush";

export function useMessageDraft(conversationId: string): MessageContent {
  const account = useAccount();
  const [initialDraft] = useState(() => getDraft(account, conversationId));
  return useStore(
    account.stores.replies,
    (state) => state.drafts[conversationId] ?? initialDraft,
  );
}

export function useEditMessageDraft(
  conversationId: string,
): (changes: Partial<MessageContent>) => void {
  const account = useAccount();
  return (changes) => editDraft(account, conversationId, changes);
}

export function useMessageDraftAutosave(conversationId: string): void {
  const account = useAccount();
  const draft = useMessageDraft(conversationId);
  const [draftWriter] = useState(() => createDraftWriter(account));

  useDraftFlush(draftWriter);
  useEffect(() => {
    draftWriter.schedule(() => saveDraft(account, conversationId));
  }, [account, conversationId, draft, draftWriter]);
}
