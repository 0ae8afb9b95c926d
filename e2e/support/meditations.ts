import { expect } from "@playwright/test";

export const AUDIO_REQUESTS = /media\/file\?path=audio/;

/** Exposes the player's current element, which is not in the document, as `currentAudio`. */
export async function observeAudio(page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      globalThis.currentAudio = this;
      return play.call(this);
    };
  });
}

export function readAudioState(page) {
  return page.evaluate(() => {
    const { currentTime = 0, paused = true, loop } = globalThis.currentAudio ?? {};
    return { currentTime, paused, loop };
  });
}

export async function seekAudio(page, positionSec) {
  await page.evaluate(
    (value) => (globalThis.currentAudio.currentTime = value),
    positionSec,
  );
}

export async function expectAudioToAdvance(page) {
  const { currentTime } = await readAudioState(page);
  await expect
    .poll(async () => (await readAudioState(page)).currentTime)
    .toBeGreaterThan(currentTime + 0.5);
}

export function getMeditationCard(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title},`) });
}

export async function openLibrary(page) {
  await page.getByRole("tab", { name: "Meditate" }).click();
}
