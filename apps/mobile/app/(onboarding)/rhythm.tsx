import { type ReactNode, useState } from "react";
import { NoticeConsent } from "../../components/onboarding/NoticeConsent";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { RhythmEditor } from "../../components/profile/RhythmEditor";
import { usePreferencesFormContext } from "../../hooks/usePreferencesForm";
import { useCreateProfile } from "../../hooks/useProfile";

const CONSENT_ERROR = "To begin, read the notice above and tick the box.";

export default function RhythmStepScreen(): ReactNode {
  const form = usePreferencesFormContext();
  const createProfile = useCreateProfile();
  const [isAccepted, setIsAccepted] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const handleBegin = form.handleSubmit((preferences) => {
    setHasSubmitted(true);
    if (isAccepted) createProfile.mutate(preferences);
  });

  return (
    <OnboardingStep
      stepNumber={3}
      error={hasSubmitted && !isAccepted ? CONSENT_ERROR : undefined}
      onContinue={() => void handleBegin()}
    >
      <RhythmEditor />
      <NoticeConsent isAccepted={isAccepted} onChange={setIsAccepted} />
    </OnboardingStep>
  );
}
