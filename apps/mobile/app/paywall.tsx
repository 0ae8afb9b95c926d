import type { ReactNode } from "react";
import { NavigationBar } from "../components/ui/NavigationBar";
import { Screen } from "../components/ui/Screen";

export default function Route(): ReactNode {
  return (
    <Screen>
      <NavigationBar title="paywall" />
    </Screen>
  );
}
