import { loadPatterns, loadWeekActivity } from "../../../services/patterns/patterns";
import { addDream, addInterpretation, addListeningTime } from "../../support/dreamData";
import { START_TIME } from "../../support/fixtures";
import { createTestAccount } from "../../support/testAccount";

it("splits the week at local midnight", async () => {
  const account = await createTestAccount();
  addListeningTime(account, 600, new Date(2027, 0, 1, 23, 59));
  addListeningTime(account, 120, new Date(2027, 0, 2, 0, 0));
  addListeningTime(account, 180, new Date(2027, 0, 2, 23, 59));
  addDream(account, { dreamDate: "2027-01-01" });
  addDream(account, { dreamDate: "2027-01-08" });
  addDream(account, { dreamDate: "2027-01-08" });

  const week = loadWeekActivity(account.db, START_TIME);

  expect(week).toEqual({
    dreamCount: 2,
    listenedMinutes: 5,
    dailyEntryCounts: [2, 0, 0, 0, 0, 0, 2],
  });
});

it("reads only the newest of a dream's finished interpretations", async () => {
  const account = await createTestAccount();
  const dream = addDream(account);
  const symbols = [{ symbol: "Water", reflection: "Feeling." }];
  addInterpretation(account, dream);
  addInterpretation(account, dream, { symbols, createdAt: "2026-01-01T00:00:00.000Z" });
  addDream(account, { tags: ["water", "door"] });

  const patterns = loadPatterns(account.db, "month", START_TIME);

  expect(patterns).toMatchObject({
    dreamCount: 2,
    recurringSymbols: [{ label: "Door" }],
  });
});
