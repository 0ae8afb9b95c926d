/**
 * Emulates a phone's text size setting, which react-native-web does not have.
 * `TEXT_SCALE=2` is 200%.
 */
export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/** Makes `useWindowDimensions().fontScale`, a constant in the browser, equal `TEXT_SCALE`. */
export async function emulateFontScale(context) {
  await context.route(/index\.ts\.bundle/, async (route) => {
    const response = await route.fetch({ timeout: 0 });
    const bundle = await response.text();
    const body = bundle.replaceAll("fontScale: 1,", `fontScale: ${TEXT_SCALE},`);
    await route.fulfill({ response, body });
  });
}

/** Scales the rendered text, within each `maxFontSizeMultiplier` and `allowFontScaling`. */
export async function scaleRenderedText(page) {
  await page.evaluate((textScale) => {
    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(textScale, maxFontSizeMultiplier);
      }
      return textScale;
    }

    // An animation overrides the element's styles and can be cancelled without restoring them.
    const animationId = "textScale";
    for (const animation of document.getAnimations()) {
      if (animation.id === animationId) animation.cancel();
    }
    const elements = document.querySelectorAll("[dir=auto], [dir=auto] span");
    const overrides = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      const style = {
        fontSize: `calc(${fontSize} * ${multiplier})`,
        ...(lineHeight !== "normal" && {
          lineHeight: `calc(${lineHeight} * ${multiplier})`,
        }),
      };
      return { element, style };
    });
    for (const { element, style } of overrides) {
      element.animate(style, { id: animationId, fill: "forwards" });
    }
  }, TEXT_SCALE);
}
