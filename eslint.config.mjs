import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "e2e/**"];

/** For each directory of the app, the directories whose values it may import. */
const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "context", "constants", "domain"],
  components: ["hooks", "context", "constants", "domain"],
  hooks: ["context", "services", "store", "db", "constants", "domain"],
  context: ["constants", "domain"],
  services: ["store", "db", "lib", "domain"],
  store: ["domain"],
  db: ["domain"],
  lib: ["domain"],
  adapters: ["db", "domain"],
  constants: [],
  domain: [],
};

// Metro bundles all of an imported module, and these index modules are large.
const INDEX_MODULES = ["date-fns", "@expo/vector-icons", "@expo-google-fonts/nunito"].map(
  (name) => ({
    name,
    message: "Import the subpath that you need.",
  }),
);

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join("|")})/`,
      allowTypeImports: layer !== "domain",
      message: `${layer}/ may import values from: ${allowedLayers.join(", ") || "itself"}.`,
    },
    {
      regex: "^(\\.\\./)+(dev|__tests__)/",
      message: "Only tests and dev/ import stand-ins.",
    },
  ];
  return {
    files: [`apps/mobile/${layer}/**/*.{ts,tsx}`],
    rules: { "no-restricted-imports": ["error", { paths: INDEX_MODULES, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "**/test-results/",
    "apps/api/",
    "apps/mobile/db/migrations/",
    "packages/shared/src/",
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the plugin would parse every dependency to repeat it.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external", "internal"], "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      // Adapters and stores are closures that never read `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: ["apps/mobile/**"],
    ignores: ["apps/mobile/{dev,benchmarks}/**", ...TEST_FILES],
    rules: { "no-console": "error" },
  },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
);
