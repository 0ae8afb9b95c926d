import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import type { MessageContent } from "../domain/companion/conversation";
import { editDraft, getDraft, saveDraft } from "../services/companion/drafts";

const SAVE_DELAY_MS = 400;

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

/** Saves the draft after a pause in typing, on unmount and on leaving the app. */
export function useMessageDraftAutosave(conversationId: string): void {
  const account = useAccount();
  const draft = useMessageDraft(conversationId);

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(account, conversationId), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account, conversationId, draft]);

  useEffect(() => {
    const unsubscribe = account.runtime.stores.device.subscribe(() =>
      saveDraft(account, conversationId),
    );
    return () => {
      unsubscribe();
      saveDraft(account, conversationId);
    };
  }, [account, conversationId]);
}
