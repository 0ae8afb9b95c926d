import type { AppDependencies } from "../../adapters/dependencies";

export function addSampleData(dependencies: AppDependencies): AppDependencies {
  return dependencies;
}
