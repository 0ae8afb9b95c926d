import { openHome } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";
import {
  AUDIO_REQUESTS,
  expectAudioToAdvance,
  getMeditationCard,
  observeAudio,
  openLibrary,
  seekAudio,
} from "../support/meditations";

test.beforeEach(({ page }) => observeAudio(page));

test("library and player", async ({ page }) => {
  await openHome(page);
  await openLibrary(page);
  await captureScreen(page, "meditate-library");
  await page.getByRole("radio", { name: "Morning" }).click();
  await captureScreen(page, "meditate-library-locked");

  await getMeditationCard(page, "First Light").click();
  await expectAudioToAdvance(page);
  await clickButton(page, "Add to favourites");
  await page.getByRole("switch", { name: "Captions" }).click();
  await clickButton(page, "Pause");
  await seekAudio(page, 12);
  await captureScreen(page, "meditate-player-guided");
  await seekAudio(page, 300);
  await expect(page.getByText("Session complete")).toBeVisible();
  await captureScreen(page, "meditate-player-finished");

  await page.goto("/player/summer-night");
  await expect(page.getByRole("button", { name: "Unlock" })).toBeVisible();
  await captureScreen(page, "meditate-player-locked");
  await clickButton(page, "Unlock");
  await clickButton(page, /^Subscribe/);
  await expectAudioToAdvance(page);
  await page.getByRole("radio", { name: "15 min" }).click();
  await seekAudio(page, 40);
  await expect(page.getByText("Stillmere Unlimited is active.")).toBeHidden();
  await captureScreen(page, "meditate-player-soundscape");

  await clickButton(page, "Minimise");
  await openLibrary(page);
  await captureScreen(page, "meditate-mini-player");
  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, /^Downloads/);
  await captureScreen(page, "meditate-downloads");
  await clickButton(page, "Remove all");
  await captureScreen(page, "meditate-downloads-removal");
});

test("downloading and offline", async ({ page, context }) => {
  await openHome(page);
  await openLibrary(page);
  await clickButton(page, "Show favourites");
  await captureScreen(page, "meditate-favorites-empty");
  await clickButton(page, "Show all sessions");

  const audioRoute = Promise.withResolvers();
  await page.route(AUDIO_REQUESTS, audioRoute.resolve);
  await getMeditationCard(page, "Three-Minute Reset").click();
  await captureScreen(page, "meditate-player-downloading");
  await (await audioRoute.promise).abort();
  await captureScreen(page, "meditate-player-failed");

  await context.setOffline(true);
  await clickButton(page, "Minimise");
  await captureScreen(page, "meditate-library-offline");
  await getMeditationCard(page, "Leaving the Day").click();
  await captureScreen(page, "meditate-player-offline");
});

test("no catalogue", async ({ page, context }) => {
  const catalogueRoute = Promise.withResolvers();
  await page.route("**/media/catalogue", catalogueRoute.resolve);
  await openHome(page);
  await openLibrary(page);
  await captureScreen(page, "meditate-library-loading");
  await (await catalogueRoute.promise).abort();
  await captureScreen(page, "meditate-library-error");
  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, /^Downloads/);
  await captureScreen(page, "meditate-downloads-empty");
  await clickButton(page, "Back");
  await openLibrary(page);
  await context.setOffline(true);
  await captureScreen(page, "meditate-library-uncached");
  await page.getByRole("tab", { name: "Home" }).click();
  await captureScreen(page, "meditate-suggestion-offline");
});

test("long title and expired sign-in", async ({ page }) => {
  const title = "Letting Go of Unfinished Conversations Before the Day Begins";
  await page.route("**/media/catalogue", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.meditations[0].title = title;
    await route.fulfill({ response, json });
  });
  await openHome(page);
  await openLibrary(page);
  await getMeditationCard(page, title).click();
  await expectAudioToAdvance(page);
  await captureScreen(page, "meditate-player-long-title");
  await clickButton(page, /^Remove download/);
  await captureScreen(page, "meditate-player-removal");
  await clickButton(page, "Cancel");
  await clickButton(page, "Minimise");
  await captureScreen(page, "meditate-library-long-title");

  await page.route(AUDIO_REQUESTS, (route) =>
    route.continue({
      headers: { ...route.request().headers(), authorization: "Bearer expired" },
    }),
  );
  await getMeditationCard(page, "Three-Minute Reset").click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen(page, "meditate-player-expired");
});

test("offer and unknown link", async ({ page }) => {
  await openHome(page);
  await page.goto("/conversation/new");
  await clickButton(page, "Reflect on this");
  await page.getByRole("radio", { name: "Low" }).click();
  await page.getByRole("textbox", { name: "Message" }).fill("Today was hard");
  await clickButton(page, "Send");
  await expect(page.getByText("If it would help")).toBeVisible();
  await captureScreen(page, "meditate-offer");

  await page.goto("/player/unknown");
  await expect(page.getByText("This session isn't available")).toBeVisible();
  await captureScreen(page, "meditate-player-unknown");
});
