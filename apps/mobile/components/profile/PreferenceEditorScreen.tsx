import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useDependencies } from "../../context/RuntimeContext";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { usePreferencesForm } from "../../hooks/usePreferencesForm";
import { useProfile, useUpdatePreferences } from "../../hooks/useProfile";
import { Button } from "../ui/Button";
import { DiscardChangesSheet } from "../ui/DiscardChangesSheet";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";

interface PreferenceEditorScreenProps {
  renderEditor: (save: () => void) => ReactNode;
}

export function PreferenceEditorScreen({
  renderEditor,
}: PreferenceEditorScreenProps): ReactNode {
  const { haptics } = useDependencies();
  const form = usePreferencesForm(useProfile());
  const guard = useDiscardGuard(form.formState.isDirty);
  const updatePreferences = useUpdatePreferences();

  function handleSave(): void {
    void form.handleSubmit((preferences) => {
      haptics.playImpact();
      updatePreferences.mutate(preferences, { onSuccess: guard.closeScreen });
    })();
  }

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button
          label="Save"
          isDisabled={guard.phase === "closing"}
          onPress={handleSave}
        />
      }
    >
      <FormProvider {...form}>{renderEditor(handleSave)}</FormProvider>
      <DiscardChangesSheet guard={guard} />
    </ScrollScreen>
  );
}
