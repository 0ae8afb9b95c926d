import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { NameEditor } from "../../components/profile/NameEditor";
import { Banner } from "../../components/ui/Banner";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { usePreferencesFormContext } from "../../hooks/usePreferencesForm";
import { useHasArchivedDatabase } from "../../hooks/useProfile";

export default function NameStepScreen(): ReactNode {
  const router = useRouter();
  const form = usePreferencesFormContext();
  const hasArchivedDatabase = useHasArchivedDatabase();

  async function handleContinue(): Promise<void> {
    if (await form.trigger("displayName")) router.navigate("/intentions");
  }

  return (
    <OnboardingStep stepNumber={1} onContinue={() => void handleContinue()}>
      {hasArchivedDatabase && (
        <Banner
          icon="lock-closed-outline"
          message="Writing from an earlier phone couldn't be unlocked here. It has been kept, not deleted. If you exported it, you can restore that file below."
        />
      )}
      <NameEditor onSubmit={() => void handleContinue()} />
      <Section title="Moving from another phone?">
        <ListGroup>
          <ListRow
            icon="download"
            label="Restore from a file"
            description="Bring back the writing you exported"
            onPress={() => router.navigate("/restore")}
          />
        </ListGroup>
      </Section>
    </OnboardingStep>
  );
}
