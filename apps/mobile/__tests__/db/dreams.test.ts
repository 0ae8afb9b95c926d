import { findDream, listDreamSummaries, upsertDream } from "../../db/dreams";
import { addDream } from "../support/dreamData";
import { createTestAccount } from "../support/testAccount";

it("pages through dreams with equal dates and timestamps without gaps or repeats", async () => {
  const account = await createTestAccount();
  const dreamIds = Array.from({ length: 5 }, () => addDream(account).id);

  const firstPage = listDreamSummaries(account.db, { after: null, limit: 3 });
  const secondPage = listDreamSummaries(account.db, {
    after: firstPage.at(-1),
    limit: 3,
  });

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(
    dreamIds.sort().reverse(),
  );
});

it("keeps createdAt when a dream is updated", async () => {
  const account = await createTestAccount();
  const dream = addDream(account);

  upsertDream(account.db, {
    ...dream,
    title: "Edited",
    createdAt: "2030-01-01T00:00:00.000Z",
  });

  expect(findDream(account.db, dream.id)).toEqual({ ...dream, title: "Edited" });
});
