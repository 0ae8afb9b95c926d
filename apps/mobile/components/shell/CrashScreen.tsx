import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useReportError } from "../../hooks/useErrorReporting";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useReportError(error);
  return (
    <ScrollScreen>
      <EmptyState
        artwork="rain"
        title="Something went wrong"
        message="Your writing is still on this phone."
        action={{ label: "Try again", icon: "refresh", onPress: () => void retry() }}
      />
    </ScrollScreen>
  );
}
