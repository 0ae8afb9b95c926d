import type { ErrorBoundaryProps } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { useReportError } from "../../hooks/useErrorReporting";
import { EmptyState } from "../ui/EmptyState";
import { NavigationBar } from "../ui/NavigationBar";
import { Screen } from "../ui/Screen";
import { ScrollScreen } from "../ui/ScrollScreen";
import { TabScrollView } from "./TabScrollView";

/** Replaces one route after its render error. The other routes stay reachable. */
export function RouteCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const crashState = <CrashState {...props} />;
  return isTab ? (
    <Screen>
      <TabScrollView>{crashState}</TabScrollView>
    </Screen>
  ) : (
    <ScrollScreen header={<NavigationBar />}>{crashState}</ScrollScreen>
  );
}

/** Replaces the whole app after a render error outside the routes. */
export function AppCrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen>
      <CrashState {...props} />
    </ScrollScreen>
  );
}

function CrashState({ error, retry }: ErrorBoundaryProps): ReactNode {
  useReportError(error);
  return (
    <EmptyState
      artwork="rain"
      title="Something went wrong"
      message="Your writing is still on this phone."
      action={{ label: "Try again", icon: "refresh", onPress: () => void retry() }}
    />
  );
}
