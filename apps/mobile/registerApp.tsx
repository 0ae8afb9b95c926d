import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import type { AppDependencies } from "./adapters/dependencies";
import { AppProviders } from "./components/shell/AppProviders";
import { createRuntime } from "./services/runtime";
import { startApp } from "./services/startApp";

const routes = require.context("./app");

export function registerApp(dependencies: AppDependencies): void {
  const runtime = createRuntime(dependencies);

  function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  // Not an effect: Android mounts `App` again in the same process when it recreates the activity.
  void startApp(runtime);
  registerRootComponent(App);
}
