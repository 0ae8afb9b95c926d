import { useEffect } from "react";
import { useRuntime } from "../context/RuntimeContext";
import { reportError } from "../services/errorReporting";

export function useReportError(error: Error): void {
  const runtime = useRuntime();
  useEffect(() => reportError(runtime, error), [runtime, error]);
}
