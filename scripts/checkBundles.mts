// Fails when a production bundle contains a dev/ or test file.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { exportProductionApp } from "./productionExport.mts";

for (const platform of ["ios", "android"] as const) {
  const sources = globSync(`${exportProductionApp(platform)}/**/*.map`)
    .flatMap(
      (path) => (JSON.parse(readFileSync(path, "utf8")) as { sources: string[] }).sources,
    )
    .filter((source) => !source.includes("node_modules"));
  const devSources = sources.filter((source) => /\/(dev|__tests__)\//.test(source));

  assert.ok(
    sources.some((source) => source.endsWith("/app/_layout.tsx")),
    `The ${platform} bundle does not contain the app's routes`,
  );
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle contains ${devSources.join(", ")}`,
  );
  console.log(`${platform}: ${sources.length} project files bundled, none from dev/`);
}
