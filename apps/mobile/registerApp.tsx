import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import type { AppDependencies } from "./adapters/dependencies";
import { AppProviders } from "./components/shell/AppProviders";
import { createRuntime } from "./services/runtime";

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
  registerRootComponent(App);
}
