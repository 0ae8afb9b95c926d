import { expect } from "@playwright/test";
import { clickButton } from "./clickButton";

export async function openNewConversation(page) {
  await page.getByRole("tab", { name: "Companion" }).click();
  await clickButton(page, "New conversation");
}

export function getMessageInput(page) {
  return page.getByRole("textbox", { name: "Message" });
}

export function getFinishedReplies(page) {
  return page.getByRole("button", { name: /^Companion: / });
}

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await clickButton(page, "Send");
}

export async function sendAndAwaitReply(page, text) {
  const response = page.waitForResponse((candidate) => candidate.url().endsWith("/chat"));
  await sendMessage(page, text);
  await response;
  await expect(page.getByRole("button", { name: `You: ${text}` })).toBeVisible();
  await expect(page.getByLabel("Companion is writing")).toHaveCount(0);
}

/** Uses touch events, because a mouse drag ends with a click on the row. */
export async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoint = (distance) => ({ x: x + width * 0.8 - distance, y: y + height / 2 });

  await dispatchTouch("touchStart", [getPoint(0)]);
  for (const distance of [30, 60, 90, 120, 150])
    await dispatchTouch("touchMove", [getPoint(distance)]);
  await dispatchTouch("touchEnd", []);
}
