const { default: productionConfig } = require("../app.config.ts");

// This project only serves JavaScript. Native builds use the production config and its plugins.
module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, "web"],
  icon: "../assets/icon.png",
  android: { package: productionConfig.android.package },
  plugins: [],
  web: { favicon: "../assets/icon.png" },
};
