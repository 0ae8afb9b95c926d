import { Component, type PropsWithChildren, type ReactNode } from "react";
import { AppRegistry } from "react-native";
import { createErrorReport, createRedactedError } from "../domain/errorReport";

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
}

/**
 * Removes the message of each uncaught error. Crashlytics' global handler would send it, and
 * React Native would copy it into the native crash. Call this after other handlers are installed.
 */
export function redactUncaughtErrors(): void {
  const nextHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    nextHandler(redactError(error), isFatal),
  );
  AppRegistry.setWrapperComponentProvider(() => RedactionBoundary);
}

/** Crashlytics tracks only the `promise` polyfill, which Hermes does not use. */
export function subscribeToUnhandledRejections(
  listener: (reason: unknown) => void,
): void {
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => listener(reason),
  });
}

function redactError(error: unknown): Error {
  return createRedactedError(createErrorReport(error));
}

interface RedactionBoundaryState {
  redactedError: Error | null;
}

/** Rethrows a render error without its message, because React bypasses the global handler. */
class RedactionBoundary extends Component<PropsWithChildren, RedactionBoundaryState> {
  override state: RedactionBoundaryState = { redactedError: null };

  static getDerivedStateFromError(error: unknown): RedactionBoundaryState {
    return { redactedError: redactError(error) };
  }

  override render(): ReactNode {
    if (this.state.redactedError) throw this.state.redactedError;
    return this.props.children;
  }
}
