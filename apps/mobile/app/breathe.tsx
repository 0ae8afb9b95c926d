import type { ReactNode } from "react";
import { BreathingExercise } from "../components/support/BreathingExercise";
import { useGoBack } from "../hooks/useBackNavigation";

export default function BreatheRoute(): ReactNode {
  return <BreathingExercise onClose={useGoBack()} />;
}
