import { createContext, use } from "react";
import type { AppDependencies } from "../adapters/dependencies";
import type { AppRuntime } from "../services/runtime";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

export function useDependencies(): AppDependencies {
  return useRuntime().dependencies;
}
