import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { readRecentActivity } from "../../db/recentActivity";
import { addDream, addListeningTime, addMoodTag } from "../support/dreamData";
import { phone, START_TIME } from "../support/fixtures";
import { createTestAccount } from "../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

it("reads the latest tagged mood", () => {
  addMoodTag(account, 5, subHours(START_TIME, 3));
  addMoodTag(account, 2, subHours(START_TIME, 2));
  addMoodTag(account, null, subHours(START_TIME, 1));

  expect(readRecentActivity(account.db, START_TIME).mood).toBe(2);
});

it("ignores a mood, a dream and a play that are no longer recent", () => {
  addMoodTag(account, 1, subHours(START_TIME, 25));
  addDream(account, { dreamDate: "2027-01-07" });
  addListeningTime(account, 300, subDays(START_TIME, 8));

  const activity = readRecentActivity(account.db, START_TIME);

  expect(activity).toEqual({ mood: null, wakeEmotion: null, playedIds: [] });
});

it("runs three index searches, with no table scan and no sort", () => {
  const { client } = phone.databaseStorage.databases.get(account.userId);
  const planSteps = [];
  const logQuery = (query, parameters) =>
    planSteps.push(...client.prepare(`EXPLAIN QUERY PLAN ${query}`).all(parameters));

  readRecentActivity(drizzle(client, { logger: { logQuery } }), START_TIME);

  expect(planSteps).toMatchObject(
    Array(3).fill({ detail: expect.stringMatching(/^SEARCH .* INDEX/) }),
  );
});
