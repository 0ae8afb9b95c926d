import { type ReactNode, useState } from "react";
import { NoticeConsent } from "../../components/onboarding/NoticeConsent";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { RhythmEditor } from "../../components/profile/RhythmEditor";
import { Button } from "../../components/ui/Button";
import { Section } from "../../components/ui/Section";
import { Sheet } from "../../components/ui/Sheet";
import { usePreferencesFormContext } from "../../hooks/usePreferencesForm";
import { useCreateProfile } from "../../hooks/useProfile";

export default function RhythmStepScreen(): ReactNode {
  const form = usePreferencesFormContext();
  const createProfile = useCreateProfile();
  const [isAccepted, setIsAccepted] = useState(false);
  // On a small phone the notice is out of view, so a sheet repeats it if it was not accepted.
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const consent = <NoticeConsent isAccepted={isAccepted} onChange={setIsAccepted} />;

  function handleBegin(): void {
    void form.handleSubmit((preferences) => {
      setIsSheetOpen(!isAccepted);
      if (isAccepted) createProfile.mutate(preferences);
    })();
  }

  return (
    <OnboardingStep stepNumber={3} onContinue={handleBegin}>
      <RhythmEditor />
      <Section title="Before you begin">{consent}</Section>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="One thing to confirm"
      >
        {consent}
        <Button label="Begin" isDisabled={!isAccepted} onPress={handleBegin} />
      </Sheet>
    </OnboardingStep>
  );
}
