import { listConversationPreviews } from "../../db/conversations";
import { findMessage, readMessageWindow } from "../../db/messages";
import { createNumberedTexts, storeConversation } from "../support/conversations";
import { createTestAccount } from "../support/testAccount";

it("pages through conversations with equal timestamps without a gap or a repeat", async () => {
  const account = await createTestAccount();
  const ids = createNumberedTexts(5).map((text) => storeConversation(account, [text]).id);

  const firstPage = listConversationPreviews(account.db, { after: null, limit: 3 });
  const secondPage = listConversationPreviews(account.db, {
    after: firstPage.at(-1),
    limit: 3,
  });

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
});

it.each([
  { anchorIndex: 99, firstIndex: 70, hasOlderMessages: true },
  { anchorIndex: 70, firstIndex: 41, hasOlderMessages: true },
  { anchorIndex: 29, firstIndex: 0, hasOlderMessages: false },
])(
  "reads 100 messages from index $firstIndex for anchor $anchorIndex",
  async ({ anchorIndex, firstIndex, hasOlderMessages }) => {
    const account = await createTestAccount();
    const { id, messageIds } = storeConversation(account, createNumberedTexts(100));
    const until = findMessage(account.db, messageIds[anchorIndex]).createdAt;

    const result = readMessageWindow(account.db, id, until);

    expect(result.messages.map((message) => message.id)).toEqual(
      messageIds.slice(firstIndex),
    );
    expect(result.hasOlderMessages).toBe(hasOlderMessages);
  },
);
