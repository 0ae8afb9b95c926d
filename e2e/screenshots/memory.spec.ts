import { JOURNAL_LOGIN, openSignedIn } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { test } from "../support/fixtures";

const LONG_NOTE =
  "I'm caring for my father this year, so most evenings belong to him and I often feel guilty for wanting one to myself.";

async function saveNote(page, text) {
  await page.getByRole("textbox", { name: "Note" }).fill(text);
  await clickButton(page, "Save");
}

test("companion memory", async ({ page }) => {
  const addButton = page.getByRole("button", { name: "Add a note" });
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, /^Companion memory/);
  await captureScreen(page, "memory-empty");

  await addButton.click();
  await saveNote(page, `${LONG_NOTE} ${LONG_NOTE}`);
  await captureScreen(page, "memory-editor-invalid");

  await saveNote(page, LONG_NOTE);
  await addButton.click();
  await saveNote(page, "Swimming helps");
  await captureScreen(page, "memory-list");

  for (let noteCount = 2; noteCount < 20; noteCount++) {
    await addButton.click();
    await saveNote(page, LONG_NOTE);
  }
  await addButton.click();
  await page.getByText("Note saved").waitFor({ state: "hidden" });
  await captureScreen(page, "memory-full");

  await page
    .getByRole("button", { name: /^Forget/ })
    .first()
    .click();
  await captureScreen(page, "memory-remove");
});
