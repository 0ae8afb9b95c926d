import { randomUUID } from "node:crypto";
import { upsertDream } from "../../db/dreams";
import { insertInterpretation } from "../../db/interpretations";
import { TABLES } from "../../db/tables";
import { INTERPRETATION } from "./server/dreamRoutes";

export const DESCRIPTION = "I was in my old flat and found a door behind the bookshelf.";

export function createEntityFields(time = new Date()) {
  return {
    id: randomUUID(),
    createdAt: time.toISOString(),
    updatedAt: time.toISOString(),
  };
}

export function addDream(account, fields = {}) {
  const dream = {
    ...createEntityFields(),
    title: "One more room",
    description: DESCRIPTION,
    dreamDate: "2027-01-06",
    wakeEmotion: "confusion" as const,
    recurring: false,
    tags: [],
    lifeContext: "",
    ...fields,
  };
  upsertDream(account.db, dream);
  return dream;
}

export function addInterpretation(account, dream, fields = {}) {
  insertInterpretation(account.db, {
    ...createEntityFields(),
    ...INTERPRETATION,
    dreamId: dream.id,
    sourceDescription: dream.description,
    status: "done",
    ...fields,
  });
}

export function addMoodTag(account, mood, time) {
  const fields = createEntityFields(time);
  account.db
    .insert(TABLES.conversations)
    .values({ ...fields, title: "Hello", origin: "free", perspective: "balanced" })
    .run();
  account.db
    .insert(TABLES.messages)
    .values({
      ...fields,
      conversationId: fields.id,
      role: "user",
      text: "Hello",
      mood,
      status: "done",
      flagged: false,
    })
    .run();
}

export function addListeningTime(account, listenedSec, time) {
  const { id, updatedAt } = createEntityFields(time);
  account.db
    .insert(TABLES.sessionPlays)
    .values({
      id,
      updatedAt,
      startedAt: updatedAt,
      meditationId: "first-light",
      listenedSec,
      completed: true,
    })
    .run();
}
