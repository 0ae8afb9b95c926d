import type { ReactNode } from "react";
import { BreathingExercise } from "../components/support/BreathingExercise";
import { useGoBack } from "../hooks/useBackNavigation";

export default function BreatheScreen(): ReactNode {
  return <BreathingExercise onClose={useGoBack()} />;
}
