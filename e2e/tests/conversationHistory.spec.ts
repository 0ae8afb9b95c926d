import { randomUUID } from "node:crypto";
import exportFixture from "../../apps/mobile/__tests__/fixtures/export-v1.json";
import { openHome, registerAccount } from "../support/accounts";
import { chooseBackupFile } from "../support/backupFiles";
import { clickButton } from "../support/clickButton";
import { getFinishedReplies, sendAndAwaitReply } from "../support/conversation";
import { expect, test } from "../support/fixtures";

const MESSAGE_COUNT = 100;
const [CONVERSATION] = exportFixture.tables.conversations;
const ROUTE = `/conversation/${CONVERSATION.id}`;

// The lengths vary, so that the list's estimates of row heights are wrong.
const MESSAGES = Array.from({ length: MESSAGE_COUNT }, (_, index) => ({
  ...exportFixture.tables.messages[0],
  id: randomUUID(),
  role: index % 2 === 0 ? "user" : "assistant",
  text: `Message ${index}. ${"Some more words. ".repeat(index % 7)}`.trim(),
  mood: null,
  offeredMeditationId: null,
  createdAt: new Date(Date.parse(CONVERSATION.createdAt) + index * 1000).toISOString(),
}));

const getBubble = (page, index) =>
  page.getByRole("button", { name: `: Message ${index}.` });

test.beforeEach(async ({ page }) => {
  const tables = { ...exportFixture.tables, messages: MESSAGES };
  const buffer = Buffer.from(JSON.stringify({ ...exportFixture, tables }));
  await openHome(page, await registerAccount());
  await page.goto("/restore");
  await chooseBackupFile(page, {
    name: "export.json",
    mimeType: "application/json",
    buffer,
  });
  await clickButton(page, "Done");
});

test("a long conversation opens at its last message", async ({ page }) => {
  await page.goto(ROUTE);

  await expect(getBubble(page, MESSAGE_COUNT - 1)).toBeInViewport({ ratio: 1 });
});

test("a link to an old message opens at that message", async ({ page }) => {
  await page.goto(`${ROUTE}?messageId=${MESSAGES[40].id}`);

  await expect(getBubble(page, 40)).toBeInViewport({ ratio: 1 });
});

test("sending from an old message brings the reply into view", async ({ page }) => {
  await page.goto(`${ROUTE}?messageId=${MESSAGES[40].id}`);
  await getBubble(page, 40).hover();

  await sendAndAwaitReply(page, "I feel stuck");

  const newReply = getFinishedReplies(page).filter({ hasNotText: /^Message \d/ });
  await expect(newReply).toBeInViewport({ ratio: 1 });
});

test("loading an older page keeps the scroll position", async ({ page }) => {
  await page.goto(ROUTE);
  await getBubble(page, MESSAGE_COUNT - 1).hover();

  await page.mouse.wheel(0, -10_000);

  await expect(getBubble(page, 69)).toBeAttached();
  await expect(getBubble(page, 70)).toBeInViewport();
});
