// Prints the size of the production iOS export.
import { globSync, statSync } from "node:fs";
import { exportProductionApp } from "./productionExport.mts";

const BYTECODE_BUDGET_MB = 6.0;
const TOTAL_BUDGET_MB = 7.7;

function printSize(label: string, paths: string[], budgetMb: number): void {
  const sizeMb = paths.reduce((sum, path) => sum + statSync(path).size, 0) / 1e6;
  const verdict = sizeMb <= budgetMb ? "met" : "MISSED";
  console.log(`${label}: ${sizeMb.toFixed(2)} MB (at most ${budgetMb} MB: ${verdict})`);
}

const shippedPaths = globSync(`${exportProductionApp("ios")}/**`).filter(
  (path) => statSync(path).isFile() && !path.endsWith(".map"),
);
const bytecodePaths = shippedPaths.filter((path) => path.endsWith(".hbc"));

printSize("iOS Hermes bytecode", bytecodePaths, BYTECODE_BUDGET_MB);
printSize("iOS export with assets", shippedPaths, TOTAL_BUDGET_MB);
