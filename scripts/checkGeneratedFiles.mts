// Fails when `npm run generate` changes a generated file.
import { execSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

const GENERATED_FILES = [
  "apps/api/openapi.json",
  "packages/shared/src/*",
  "apps/mobile/db/migrations/**/*.*",
];

function readGeneratedFiles(): Map<string, string> {
  return new Map(
    globSync(GENERATED_FILES).map((path) => [path, readFileSync(path, "utf8")]),
  );
}

const previousContents = readGeneratedFiles();
execSync("npm run generate");
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => previousContents.get(path) !== content)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(
    `Generated files were stale and are now rewritten: ${stalePaths.join(", ")}`,
  );
  process.exitCode = 1;
}
