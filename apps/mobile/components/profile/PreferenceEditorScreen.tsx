import { usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useDependencies } from "../../context/RuntimeContext";
import { useGoBack } from "../../hooks/useBackNavigation";
import { usePreferencesForm } from "../../hooks/usePreferencesForm";
import { useProfile, useUpdatePreferences } from "../../hooks/useProfile";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";

interface PreferenceEditorScreenProps {
  renderEditor: (save: () => void) => ReactNode;
}

export function PreferenceEditorScreen({
  renderEditor,
}: PreferenceEditorScreenProps): ReactNode {
  const goBack = useGoBack();
  const { haptics } = useDependencies();
  const form = usePreferencesForm(useProfile());
  const updatePreferences = useUpdatePreferences();
  const [phase, setPhase] = useState<"editing" | "confirmingDiscard" | "closing">(
    "editing",
  );
  const allowRemoval = usePreventRemove(
    form.formState.isDirty && phase !== "closing",
    () => setPhase("confirmingDiscard"),
  );

  function closeScreen(): void {
    setPhase("closing");
    allowRemoval();
    goBack();
  }

  function handleSave(): void {
    void form.handleSubmit((preferences) => {
      haptics.playImpact();
      updatePreferences.mutate(preferences, { onSuccess: closeScreen });
    })();
  }

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button label="Save" isDisabled={phase === "closing"} onPress={handleSave} />
      }
    >
      <FormProvider {...form}>{renderEditor(handleSave)}</FormProvider>
      <ConfirmationSheet
        isOpen={phase === "confirmingDiscard"}
        onClose={() => setPhase("editing")}
        title="Discard your changes?"
        message="What you changed here hasn't been saved."
        confirmLabel="Discard"
        onConfirm={closeScreen}
      />
    </ScrollScreen>
  );
}
