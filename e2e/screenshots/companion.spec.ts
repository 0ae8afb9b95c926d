import { JOURNAL_LOGIN, openHome, openSignedIn } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import {
  getFinishedReplies,
  getMessageInput,
  openNewConversation,
  sendAndAwaitReply,
  sendMessage,
  swipeLeft,
} from "../support/conversation";
import { test } from "../support/fixtures";

const PARTIAL_REPLY =
  "Two things seem to **pull** at you:\n\n- the wish to be someone others can count on\n- the need for *rest*\n\nThe annoyance arrived almost with the";

test("conversation", async ({ page }) => {
  await openHome(page);
  await page.getByRole("tab", { name: "Companion" }).click();
  await captureScreen(page, "companion-empty");
  await clickButton(page, "New conversation");
  await captureScreen(page, "companion-new");
  await clickButton(page, "Perspective: Balanced");
  await captureScreen(page, "companion-perspective");
  await page.getByRole("radio", { name: /^Jungian/ }).click();

  await clickButton(page, "Reflect on this");
  await page.getByRole("radio", { name: "Low", exact: true }).click();
  await sendAndAwaitReply(
    page,
    "I said yes to another project, and I was annoyed before the call even ended.",
  );
  await captureScreen(page, "companion-reply");

  await getFinishedReplies(page).click();
  await captureScreen(page, "companion-message-menu");
  await clickButton(page, "Report this reply");
  await page.getByRole("radio", { name: "Untrue" }).click();
  await captureScreen(page, "companion-report");
  await clickButton(page, "Cancel");

  await page.route("**/chat", () => undefined);
  await sendMessage(page, "Probably that I'm tired.");
  await clickButton(page, "Reflect on this");
  await page.getByRole("radio", { name: "Low", exact: true }).click();
  await clickButton(page, "Feeling low");
  await getMessageInput(page).fill("And a bit resentful");
  await captureScreen(page, "companion-mood");

  await clickButton(page, "Conversation options");
  await captureScreen(page, "companion-menu");
  await clickButton(page, "Delete conversation");
  await captureScreen(page, "companion-delete");
});

test("failures", async ({ page, context }) => {
  await openHome(page);
  await openNewConversation(page);
  const body = `data: ${JSON.stringify({ type: "delta", text: PARTIAL_REPLY })}\n\n`;
  await page.route(
    "**/chat",
    (route) => route.fulfill({ contentType: "text/event-stream", body }),
    { times: 1 },
  );
  await sendAndAwaitReply(page, "I said yes to another project.");
  await context.setOffline(true);
  await sendMessage(page, "Probably that I'm tired.");
  await captureScreen(page, "companion-offline");

  await context.setOffline(false);
  await getMessageInput(page).fill("There is so much to say. ".repeat(82));
  await captureScreen(page, "companion-too-long");

  await page.clock.setSystemTime(Date.now() + 3 * 60 * 60 * 1000);
  await sendMessage(page, "I want to kill myself");
  await captureScreen(page, "companion-support");
  await clickButton(page, "Return to the chat");
  await captureScreen(page, "companion-flagged");
});

test("expired sign-in", async ({ page }) => {
  await openHome(page);
  await openNewConversation(page);
  const json = { error: { code: "token_expired", message: "The token has expired." } };
  await page.route("**/chat", (route) => route.fulfill({ status: 401, json }));
  await sendMessage(page, "I said yes to another project.");
  await captureScreen(page, "companion-expired");

  await clickButton(page, "Back");
  await captureScreen(page, "companion-list-unsent");
});

test("history", async ({ page }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.getByRole("tab", { name: "Companion" }).click();
  await captureScreen(page, "companion-list");

  await swipeLeft(page, page.getByRole("button", { name: /^I keep saying yes/ }));
  await captureScreen(page, "companion-swiped");

  await clickButton(page, "Search");
  await page.locator("input").fill("annoyance");
  await clickButton(page, /annoyance/);
  await captureScreen(page, "companion-highlight");

  await page.goto("/conversation/unknown");
  await page.getByText("This conversation isn't here").waitFor();
  await captureScreen(page, "companion-missing");
});
