const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Android 12 and earlier only have FLAG_SECURE, which also blocks screenshots.
const HIDE_PREVIEW = `    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Hides the app's content in Android's app switcher, which needs no permission. */
module.exports = function withHiddenRecentsPreview(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "stillmere-hidden-recents-preview",
      src: modConfig.modResults.contents,
      newSrc: HIDE_PREVIEW,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
