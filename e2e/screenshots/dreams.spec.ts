import { JOURNAL_LOGIN, openHome, openSignedIn } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import {
  DESCRIPTION,
  LONG_DESCRIPTION,
  openDreamEditor,
  writeDream,
} from "../support/dreams";
import { test } from "../support/fixtures";

const LONG_TITLE =
  "The night the whole of my grandmother's street floated slowly out to the sea";

async function scrollToText(page, text) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("empty journal", async ({ page }) => {
  await openHome(page);
  await page.getByRole("tab", { name: "Dreams" }).click();
  await captureScreen(page, "dreams-empty");
  await clickButton(page, "Patterns");
  await captureScreen(page, "patterns-empty");
  await clickButton(page, "Log a dream");
  await page.getByLabel("What happened?").fill(DESCRIPTION);
  await clickButton(page, "Save");
  await captureScreen(page, "patterns-sparse");
  await page.goto("/dream/unknown");
  await page.getByText("This dream isn't here").waitFor();
  await captureScreen(page, "dreams-missing");
});

test("editor", async ({ page, context }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await openDreamEditor(page);
  await page.getByLabel("What happened?").fill("A red door");
  await clickButton(page, "Save");
  await captureScreen(page, "dreams-editor-invalid");
  await page.getByLabel("What happened?").fill(DESCRIPTION);
  await page.getByLabel("Title").fill(`${LONG_TITLE} and back`);
  await captureScreen(page, "dreams-editor-long-title");
  await clickButton(page, /^Dream date/);
  await captureScreen(page, "dreams-editor-date");
  await clickButton(page, "Done");
  await page.getByRole("checkbox", { name: "It keeps coming back" }).click();
  await context.setOffline(true);
  await page.getByText(/^Offline. Save/).waitFor();
  await scrollToText(page, /^Optional/);
  await captureScreen(page, "dreams-editor-offline");
  await context.setOffline(false);
  await clickButton(page, "Discard");
  await captureScreen(page, "dreams-editor-discard");
  await clickButton(page, "Cancel");
  await clickButton(page, "Close");
  await captureScreen(page, "dreams-list-draft");
});

test("interpretation states", async ({ page }) => {
  await openHome(page);
  const request = Promise.withResolvers();
  await page.route(
    "**/dreams/interpret",
    (route) => request.promise.then(() => route.abort()),
    { times: 1 },
  );
  await writeDream(page, LONG_TITLE);
  await page.getByLabel("Tags").fill("the house where I was a child, sea");
  await clickButton(page, "Save");
  await clickButton(page, /^The night/);
  await page.getByText("Dream saved").waitFor({ state: "hidden" });
  await captureScreen(page, "dreams-detail-new");
  await clickButton(page, "Interpret");
  await captureScreen(page, "dreams-detail-pending");
  request.resolve(undefined);
  await captureScreen(page, "dreams-detail-failed");
  await clickButton(page, "Retry");
  await page.getByText("Emotional themes").waitFor();
  await clickButton(page, "Edit dream");
  await page.getByLabel("What happened?").fill("The street was floating out to sea.");
  await clickButton(page, "Save");
  await scrollToText(page, /written for the earlier text/);
  await captureScreen(page, "dreams-detail-outdated");
});

test("failed second interpretation", async ({ page, context }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.route("**/dreams/interpret", (route) => route.abort());
  await page.getByRole("tab", { name: "Dreams" }).click();
  await clickButton(page, /^One more room/);
  await clickButton(page, "Edit dream");
  await page.getByLabel("Title").fill(LONG_TITLE);
  await page.getByLabel("What happened?").fill(LONG_DESCRIPTION);
  await page.getByRole("checkbox", { name: "It keeps coming back" }).click();
  await clickButton(page, "Interpret");
  await page.getByText("Keep the earlier one").waitFor();
  await context.setOffline(true);
  await captureScreen(page, "dreams-detail-failed-offline");
  await context.setOffline(false);
  await clickButton(page, "Back");
  await captureScreen(page, "dreams-list-long-title");
});

test("full journal", async ({ page }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.setViewportSize({ width: 320, height: 568 });
  await scrollToText(page, "Your week");
  await captureScreen(page, "patterns-home");
  await page.getByRole("tab", { name: "Dreams" }).click();
  await captureScreen(page, "dreams-list");
  await clickButton(page, /^One more room/);
  await captureScreen(page, "dreams-detail");
  await scrollToText(page, "Dreams that share a symbol");
  await captureScreen(page, "dreams-detail-related");
  await clickButton(page, "Delete dream");
  await captureScreen(page, "dreams-detail-delete");
  await clickButton(page, "Cancel");
  await clickButton(page, "Back");
  await clickButton(page, "Patterns");
  for (const period of ["Week", "Year", "Month"]) {
    await page.getByRole("radio", { name: period }).click();
    await captureScreen(page, `patterns-${period.toLowerCase()}`);
  }
  await scrollToText(page, /^This describes/);
  await captureScreen(page, "patterns-month-end");
  await clickButton(page, /^Water,/);
  await captureScreen(page, "patterns-symbol");
});
