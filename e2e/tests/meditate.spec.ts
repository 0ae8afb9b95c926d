import { openHome } from "../support/accounts";
import { clickButton } from "../support/clickButton";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
  expectAudioToAdvance,
  getMeditationCard,
  observeAudio,
  openLibrary,
  readAudioState,
} from "../support/meditations";

/** Runs the audio and the page's clock at Chromium's highest playback rate. */
async function accelerateTime(page) {
  await page.evaluate((rate) => {
    const readClock = Date.now;
    const startMs = readClock();
    Date.now = () => startMs + (readClock() - startMs) * rate;
    globalThis.currentAudio.playbackRate = rate;
  }, 16);
}

test.beforeEach(async ({ page }) => {
  await observeAudio(page);
  await openHome(page);
  await openLibrary(page);
});

test("acceptance 8: a premium meditation plays after buying the monthly plan", async ({
  page,
}) => {
  await getMeditationCard(page, "Set an Intention").click();

  await page.getByRole("radio", { name: /^Monthly/ }).click();
  await clickButton(page, /^Subscribe/);

  await expect(page.getByRole("heading", { name: "Set an Intention" })).toBeVisible();
  await expectAudioToAdvance(page);
});

test("acceptance 9: a soundscape loops until its 15-minute timer ends", async ({
  page,
}) => {
  test.slow();
  await getMeditationCard(page, "Rain on the Lake").click();
  await expectAudioToAdvance(page);

  await page.getByRole("radio", { name: "15 min" }).click();
  await accelerateTime(page);

  await expect(page.getByText("You gave yourself 15 minutes.")).toBeVisible({
    timeout: 240_000,
  });
  expect(await readAudioState(page)).toMatchObject({ paused: true });
  await page.goto("/");
  await expect(page.getByRole("button", { name: /Your week.*15 minutes/ })).toBeVisible();
});

test("acceptance 10: restoring after a reinstall removes the locks", async ({ page }) => {
  await page.evaluate(() => {
    globalThis.devBilling.grantSubscription();
    globalThis.devBilling.simulateReinstall();
  });
  const storeAccount = await page.evaluate(() => localStorage.getItem("devBilling"));
  await page.goto("/status");
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devtools.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
  await page.evaluate((json) => localStorage.setItem("devBilling", json), storeAccount);
  await openHome(page);
  await openLibrary(page);

  await getMeditationCard(page, "Set an Intention").click();
  await clickButton(page, "Restore purchases");
  await clickButton(page, "Minimise");

  await expect(getMeditationCard(page, "Wake the Body")).toBeVisible();
  await expect(page.getByRole("button", { name: /Locked$/ })).toHaveCount(0);
});

test("a download plays after a relaunch that cannot reach the API", async ({ page }) => {
  await getMeditationCard(page, "First Light").click();
  await expectAudioToAdvance(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/meditate");

  await getMeditationCard(page, "First Light").click();

  await expectAudioToAdvance(page);
});

test("the scrubber seeks when its thumb is released", async ({ page }) => {
  await getMeditationCard(page, "First Light").click();
  await expectAudioToAdvance(page);
  const { x, y, width, height } = await page.getByTestId("scrubber").boundingBox();
  await page.mouse.move(x + 8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  expect((await readAudioState(page)).currentTime).toBeLessThan(140);

  await page.mouse.up();

  await expect
    .poll(async () => (await readAudioState(page)).currentTime)
    .toBeGreaterThan(140);
});
