import { listAdjacentDreamSymbols } from "../../db/dreamSymbols";
import { addDream } from "../support/dreamData";
import { createTestAccount } from "../support/testAccount";

it("reads only the nearest dreams on each side of a dream, newest first", async () => {
  const account = await createTestAccount();
  const dreams = [1, 2, 3, 4, 5, 6, 7].map((day) =>
    addDream(account, { dreamDate: `2027-01-0${day}`, tags: [`${day}`] }),
  );

  const adjacentDreams = listAdjacentDreamSymbols(account.db, dreams[3], 2);

  expect(adjacentDreams.flatMap((dream) => dream.symbolNames)).toEqual([
    "6",
    "5",
    "3",
    "2",
  ]);
});
