import {
  failMessagesInFlight,
  hasFlagOrMeditationOffer,
  updateMessages,
} from "../../db/messages";
import { isLowMood } from "../../domain/companion/mood";
import { hasErrorCode, isTokenRejection, RequestError } from "../../domain/requestError";
import { setLatestReply } from "../../store/replyStore";
import type { QuotaReservation } from "../billing/quota";
import { isDeviceOnline } from "../deviceEvents";
import { runBestEffort } from "../errorReporting";
import { chooseMeditationForLowMood } from "../meditate/suggestions";
import { openSupportSheet } from "../overlays";
import type { Account } from "../runtime";
import type { Exchange } from "./exchange";
import { writeMessages } from "./messages";
import { createThrottle } from "./throttle";

const RENDER_INTERVAL_MS = 50;
const CHECKPOINT_INTERVAL_MS = 500;

type StreamOutcome =
  | { status: "done"; text: string; flagged: boolean }
  | { status: "failed"; text: string; error: unknown };

/** Streams the reply into the store and the database. Only an unflagged reply uses quota. */
export async function streamReply(
  account: Account,
  exchange: Exchange,
  reservation: QuotaReservation,
): Promise<void> {
  const outcome = await receiveReply(account, exchange);
  if (isCancelled(account, exchange)) return;

  if (outcome.status === "failed") {
    failExchange(account, exchange, outcome.text);
    if (!isErrorShownInline(account, outcome)) throw outcome.error;
    return;
  }
  if (outcome.flagged) openSupportSheet(account.runtime);
  else reservation.commit();
  completeExchange(account, exchange, outcome);
}

/** True after sign-out, and after the conversation was deleted. */
function isCancelled({ signal, stores }: Account, { reply }: Exchange): boolean {
  const { latestReplies } = stores.replies.getState();
  return signal.aborted || latestReplies[reply.conversationId]?.id !== reply.id;
}

/** True when the connection banner or the note under the reply already names the cause. */
function isErrorShownInline(
  { runtime }: Account,
  { error, text }: StreamOutcome & { status: "failed" },
): boolean {
  if (isTokenRejection(error) || !isDeviceOnline(runtime)) return true;
  return text !== "" && hasErrorCode(error, "stream_interrupted", "model_interrupted");
}

async function receiveReply(
  account: Account,
  exchange: Exchange,
): Promise<StreamOutcome> {
  const { request, reply } = exchange;
  let text = reply.text;
  const renderThrottle = createThrottle(() => {
    if (isCancelled(account, exchange)) return;
    setLatestReply(account.stores.replies, reply.conversationId, { ...reply, text });
  }, RENDER_INTERVAL_MS);
  const checkpointThrottle = createThrottle(
    () => saveCheckpoint(account, exchange, text),
    CHECKPOINT_INTERVAL_MS,
  );

  try {
    const { flagged } = await account.api.streamChat(request, (delta) => {
      // Throwing closes the connection, which stops generation on the server.
      if (isCancelled(account, exchange)) throw new RequestError("cancelled");
      text += delta;
      renderThrottle.schedule();
      checkpointThrottle.schedule();
    });
    if (text.trim() === "") throw new RequestError("model_output_invalid");
    // The template replaces the partial text of a flagged continuation.
    return {
      status: "done",
      flagged,
      text: flagged ? text.slice(reply.text.length) : text,
    };
  } catch (error) {
    return { status: "failed", text, error };
  } finally {
    renderThrottle.cancel();
    checkpointThrottle.cancel();
  }
}

function writeProgress(
  { db }: Account,
  { reply, undeliveredIds }: Exchange,
  text: string,
): void {
  if (text.trim() === "") return;
  updateMessages(db, undeliveredIds, { status: "done" });
  updateMessages(db, [reply.id], { text });
}

/** Persists partial text for recovery. It refreshes no query, so no other message renders. */
function saveCheckpoint(account: Account, exchange: Exchange, text: string): void {
  runBestEffort(account.runtime, () =>
    account.db.transaction(() => writeProgress(account, exchange, text)),
  );
}

function completeExchange(
  account: Account,
  exchange: Exchange,
  outcome: StreamOutcome & { status: "done" },
): void {
  const { db } = account;
  const { prompt, reply } = exchange;
  const isOfferDue =
    isLowMood(prompt.mood) &&
    !outcome.flagged &&
    !hasFlagOrMeditationOffer(db, reply.conversationId);
  const changes = {
    ...outcome,
    offeredMeditationId: isOfferDue ? chooseMeditationForLowMood(account) : null,
  };

  setLatestReply(account.stores.replies, reply.conversationId, { ...reply, ...changes });
  writeMessages(account, () => {
    updateMessages(db, exchange.undeliveredIds, { status: "done" });
    if (outcome.flagged) updateMessages(db, [prompt.id], { flagged: true });
    updateMessages(db, [reply.id], changes);
  });
}

function failExchange(account: Account, exchange: Exchange, text: string): void {
  const { conversationId } = exchange.reply;
  const store = account.stores.replies;

  // The store changes first, so that the reply stops streaming even if the write fails.
  setLatestReply(store, conversationId, { ...exchange.reply, text, status: "failed" });
  writeMessages(account, () => {
    writeProgress(account, exchange, text);
    failMessagesInFlight(account.db, conversationId);
  });
}
