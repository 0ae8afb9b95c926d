import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../dist/screenshots");
const ANIMATION_DELAY_MS = 700;
const RENDER_DELAY_MS = 250;

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

/** Saves the current screen as `<name>.<width>.<scheme>.png`, for two phones, light and dark. */
export async function captureScreen(page, name) {
  const devtools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of [SMALL_PHONE, STANDARD_PHONE]) {
    await page.setViewportSize(viewport);
    await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  }
}
