import { openHome } from "../support/accounts";
import {
  getFinishedReplies,
  getMessageInput,
  openNewConversation,
} from "../support/conversation";
import { expect, test } from "../support/fixtures";

test.beforeEach(({ page }) => openHome(page));

test("Enter sends the message", async ({ page }) => {
  await openNewConversation(page);
  await getMessageInput(page).fill("I feel stuck");

  await page.keyboard.press("Enter");

  await expect(getFinishedReplies(page)).toHaveCount(1);
});

test("Shift+Enter adds a line to the message", async ({ page }) => {
  await openNewConversation(page);
  await getMessageInput(page).fill("I feel stuck");

  await page.keyboard.press("Shift+Enter");

  await expect(getMessageInput(page)).toHaveValue("I feel stuck\n");
});

test("a second tab says that the preview is already open", async ({ context }) => {
  const secondTab = await context.newPage();

  await secondTab.goto("/");

  await expect(secondTab.getByText("already open in another tab")).toBeVisible();
});
