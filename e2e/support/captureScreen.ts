import path from "node:path";
import { scaleRenderedText, TEXT_SCALE } from "./textScale";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../dist/screenshots");
const ANIMATION_DELAY_MS = 700;
const RENDER_DELAY_MS = 250;

const SMALL_PHONE = {
  label: "320",
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const STANDARD_PHONE = {
  label: "390",
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
/** Shows the content that large text moves out of the small phone's viewport. */
const TALL_PHONE = {
  ...SMALL_PHONE,
  label: "320-tall",
  viewport: { width: 320, height: 1700 },
};

/**
 * Saves the current screen as `<name>.<phone>.<light|dark>.png`, or as
 * `<name>.<phone>.text-<scale>x.png` when `TEXT_SCALE` is set.
 */
export async function captureScreen(page, name) {
  if (TEXT_SCALE === 1) await captureColorSchemes(page, name);
  else await captureScaledText(page, name);
}

async function captureColorSchemes(page, name) {
  for (const phone of [SMALL_PHONE, STANDARD_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${phone.label}.${colorScheme}.png`);
    }
  }
}

async function captureScaledText(page, name) {
  for (const phone of [SMALL_PHONE, TALL_PHONE, STANDARD_PHONE]) {
    await emulatePhone(page, phone);
    await scaleRenderedText(page);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await saveScreenshot(page, `${name}.${phone.label}.text-${TEXT_SCALE}x.png`);
  }
}

async function emulatePhone(page, { viewport, insets }) {
  const devtools = await page.context().newCDPSession(page);
  await page.setViewportSize(viewport);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}
