import { sub } from "date-fns/sub";
import type { Cryptography } from "../../adapters/cryptography";
import type { Database } from "../../db/database";
import { TABLES } from "../../db/tables";
import { toCalendarDate } from "../../domain/calendarDate";
import { createConversationTitle } from "../../domain/companion/conversation";
import type { Credentials } from "../../domain/credentials";
import { SAMPLE_CONVERSATIONS, type SampleConversation } from "./sampleConversations";
import { SAMPLE_DREAMS, type SampleDream } from "./sampleDreams";

type CreateId = Cryptography["createUuid"];

const SAMPLE_PLAYS = [
  { meditationId: "first-light", minutes: 5, daysAgo: [1, 4, 9, 15, 22, 27] },
  { meditationId: "three-minute-reset", minutes: 3, daysAgo: [3, 8, 17] },
  { meditationId: "leaving-the-day", minutes: 6, daysAgo: [2, 11, 19, 25] },
  { meditationId: "drifting-off", minutes: 10, daysAgo: [1, 6, 13, 20, 28] },
  { meditationId: "rain-on-the-lake", minutes: 15, daysAgo: [3, 12, 23] },
];

export function insertSampleEntries(
  db: Database,
  { userId, email }: Pick<Credentials, "userId" | "email">,
  { createUuid }: Pick<Cryptography, "createUuid">,
): void {
  const timestamps = createTimestamps(30);
  db.insert(TABLES.profiles)
    .values({
      ...timestamps,
      id: userId,
      email,
      intentions: ["calm", "sleep", "self_understanding"],
      wakeHour: 7,
      sleepHour: 23,
      disclaimerAcceptedAt: timestamps.createdAt,
    })
    .run();
  for (const dream of SAMPLE_DREAMS) insertDream(db, dream, createUuid);
  for (const conversation of SAMPLE_CONVERSATIONS)
    insertConversation(db, conversation, createUuid);
  insertPlays(db, createUuid);
}

function createTimestamps(
  days: number,
  minutes = 0,
): { createdAt: string; updatedAt: string } {
  const timestamp = sub(new Date(), { days, minutes }).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp };
}

function insertDream(db: Database, sample: SampleDream, createId: CreateId): void {
  const { daysAgo, interpretation, ...content } = sample;
  const timestamps = createTimestamps(daysAgo);
  const dreamId = createId();
  const dreamDate = toCalendarDate(new Date(timestamps.createdAt));

  db.insert(TABLES.dreams)
    .values({
      id: dreamId,
      dreamDate,
      recurring: false,
      lifeContext: "",
      ...content,
      ...timestamps,
    })
    .run();
  if (!interpretation) return;
  db.insert(TABLES.interpretations)
    .values({
      ...interpretation,
      ...timestamps,
      id: createId(),
      dreamId,
      sourceDescription: content.description,
      status: "done",
    })
    .run();
}

function insertConversation(
  db: Database,
  { daysAgo, mood, texts }: SampleConversation,
  createId: CreateId,
): void {
  const conversationId = createId();
  db.insert(TABLES.conversations)
    .values({
      ...createTimestamps(daysAgo, 1),
      id: conversationId,
      title: createConversationTitle(texts[0]),
      origin: "free",
      perspective: "balanced",
    })
    .run();
  texts.forEach((text, index) => {
    db.insert(TABLES.messages)
      .values({
        ...createTimestamps(daysAgo, texts.length - index),
        id: createId(),
        conversationId,
        role: index % 2 === 0 ? "user" : "assistant",
        text,
        mood: index === 0 ? mood : null,
        status: "done",
        flagged: false,
      })
      .run();
  });
}

function insertPlays(db: Database, createId: CreateId): void {
  const plays = SAMPLE_PLAYS.flatMap(({ meditationId, minutes, daysAgo }) =>
    daysAgo.map((days) => {
      const { updatedAt } = createTimestamps(days);
      const listenedSec = minutes * 60;
      return {
        id: createId(),
        meditationId,
        listenedSec,
        completed: true,
        startedAt: updatedAt,
        updatedAt,
      };
    }),
  );
  db.insert(TABLES.sessionPlays).values(plays).run();
}
