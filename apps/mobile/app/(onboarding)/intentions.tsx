import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { IntentionsEditor } from "../../components/profile/IntentionsEditor";

export default function IntentionsStepScreen(): ReactNode {
  const router = useRouter();
  return (
    <OnboardingStep stepNumber={2} onContinue={() => router.navigate("/rhythm")}>
      <IntentionsEditor />
    </OnboardingStep>
  );
}
