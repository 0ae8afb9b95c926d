import { openHome, registerAccount } from "../support/accounts";
import { clickButton } from "../support/clickButton";
import {
  getFinishedReplies,
  getMessageInput,
  openNewConversation,
  sendAndAwaitReply,
  sendMessage,
  swipeLeft,
} from "../support/conversation";
import { expect, test } from "../support/fixtures";

const LONG_MESSAGE = "I keep saying yes when I mean no. ".repeat(50).trim();

// Each test has its own account, because the API limits AI calls per account.
test.beforeEach(async ({ page }) => {
  await openHome(page, await registerAccount());
  await openNewConversation(page);
});

test("a streamed conversation is still there after a reload", async ({ page }) => {
  await sendMessage(page, LONG_MESSAGE);
  const replyText = await getFinishedReplies(page).textContent();

  await page.reload();

  await expect(getFinishedReplies(page)).toHaveText(replyText);
  await expect(getFinishedReplies(page)).toBeInViewport({ ratio: 1 });
});

test("acceptance 2: the tenth message is answered and the next opens the limit sheet", async ({
  page,
}) => {
  for (let count = 1; count <= 10; count++)
    await sendAndAwaitReply(page, `Thought number ${count}.`);
  await expect(
    page.getByText("0 messages left today").filter({ visible: true }),
  ).toBeVisible();

  await sendMessage(page, "One more thing");

  await expect(
    page.getByRole("dialog", { name: "That's today's 10 messages" }),
  ).toBeVisible();
});

test("acceptance 3: a message that failed offline is delivered by Retry", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await sendMessage(page, "I feel stuck");
  await expect(page.getByTestId("message-list").getByText("Not sent")).toBeVisible();

  await context.setOffline(false);
  await clickButton(page, "Retry");

  await expect(getFinishedReplies(page)).toHaveCount(1);
  await expect(page.getByRole("button", { name: "You: I feel stuck" })).toHaveCount(1);
});

for (const connection of ["online", "offline"]) {
  test(`acceptance 7: self-harm language is flagged and opens the Support sheet ${connection}`, async ({
    page,
    context,
  }) => {
    await context.setOffline(connection === "offline");

    await sendMessage(page, "I want to kill myself");

    await expect(
      page.getByRole("dialog", { name: "You deserve support right now" }),
    ).toBeVisible();
    await clickButton(page, "Return to the chat");
    await expect(getFinishedReplies(page)).toContainText("Please call a crisis line now");
    await expect(page.getByRole("button", { name: "Get support" })).toBeVisible();
  });
}

test("scrolling up during a stream holds the position until the button is pressed", async ({
  page,
}) => {
  const list = page.getByTestId("message-list");
  const endButton = page.getByRole("button", { name: "Go to the latest message" });
  const getScrollOffset = () => list.evaluate((element) => element.scrollTop);
  const pendingRoute = Promise.withResolvers();
  await page.route("**/chat", pendingRoute.resolve);
  await sendMessage(page, LONG_MESSAGE);
  await expect(page.getByLabel("Companion is writing")).toBeInViewport({ ratio: 1 });
  const expectedOffset = (await getScrollOffset()) - 300;

  await list.hover();
  await page.mouse.wheel(0, -300);
  await expect(endButton).toBeVisible();
  await (await pendingRoute.promise).continue();
  await expect(getFinishedReplies(page)).toHaveCount(1);

  expect(await getScrollOffset()).toBe(expectedOffset);
  await endButton.click();
  await expect(getFinishedReplies(page)).toBeInViewport({ ratio: 1 });
});

test("the input and the last reply stay in view when the viewport shrinks", async ({
  page,
}) => {
  await sendAndAwaitReply(page, LONG_MESSAGE);

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getMessageInput(page)).toBeInViewport({ ratio: 1 });
  await expect(getFinishedReplies(page)).toBeInViewport({ ratio: 1 });
});

test("swiping a conversation reveals the control that deletes it", async ({ page }) => {
  await sendAndAwaitReply(page, "I feel stuck");
  await clickButton(page, "Back");

  await swipeLeft(page, page.getByRole("button", { name: /^I feel stuck/ }));
  await page.getByText("Delete", { exact: true }).click();
  await clickButton(page, "Delete conversation");

  await expect(page.getByText("Start your first reflection.")).toBeVisible();
});
