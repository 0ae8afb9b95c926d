import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStackOptions } from "../../hooks/useStackOptions";

/** The layout of a route directory. */
export function NestedStack(): ReactNode {
  return <Stack screenOptions={useStackOptions("default")} />;
}
