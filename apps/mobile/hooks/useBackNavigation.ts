import { useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useDependencies } from "../context/RuntimeContext";

/** Goes back, or to the first screen when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}

/** Calls `handler` in place of Android's back action while the component is mounted. */
export function useBackButtonHandler(handler: () => void): void {
  const { backButton } = useDependencies();
  const handleBack = useEffectEvent(handler);
  useEffect(() => backButton.intercept(() => handleBack()), [backButton]);
}
