const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@shopify/flash-list",
  "eventsource-parser",
  "expo",
  "react-native",
  "standard-navigation",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-reanimated/jest/resolver",
    // Metro bundles this package's source. The worklets in its CommonJS build cannot run.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    createProject("ios", ["<rootDir>/__tests__/**/*.test.{ts,tsx}"]),
    // The other directories hold code that does not depend on the platform.
    createProject("android", [
      "<rootDir>/__tests__/{adapters,app,components}/**/*.test.{ts,tsx}",
    ]),
  ],
};
