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

/** Moves the page's clock and the looping audio forward together. */
async function advanceOneMinute(page) {
  await page.evaluate(() => {
    const audio = globalThis.currentAudio;
    const readClock = Date.now;
    Date.now = () => readClock() + 60_000;
    audio.currentTime = (audio.currentTime + 60) % audio.duration;
  });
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
  await getMeditationCard(page, "Rain on the Lake").click();
  await expectAudioToAdvance(page);

  await page.getByRole("radio", { name: "15 min" }).click();
  for (let remainingMinutes = 14; remainingMinutes >= 0; remainingMinutes--) {
    await expect(page.getByText(`fades out in ${remainingMinutes}:`)).toBeVisible();
    expect(await readAudioState(page)).toMatchObject({ paused: false, loop: true });
    await advanceOneMinute(page);
  }

  await expect(page.getByText("You gave yourself 15 minutes.")).toBeVisible();
  expect(await readAudioState(page)).toMatchObject({ paused: true });
  await page.goto("/");
  await expect(page.getByRole("button", { name: /Your week.*15 minutes/ })).toBeVisible();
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
