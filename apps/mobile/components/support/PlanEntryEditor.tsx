import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useDependencies } from "../../context/RuntimeContext";
import {
  planEntryFormSchema,
  type PlanEntryKind,
  type SupportPlanEntry,
} from "../../domain/support/supportPlan";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useRemovePlanEntry, useSavePlanEntry } from "../../hooks/useSupportPlan";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { IconButton } from "../ui/IconButton";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { ScrollScreen } from "../ui/ScrollScreen";
import { PlanEntryFields } from "./PlanEntryFields";
import { PLAN_SECTIONS } from "./planSections";

interface PlanEntryEditorProps {
  kind: PlanEntryKind;
  /** Omitted for a new entry. */
  entry?: SupportPlanEntry;
}

export function PlanEntryEditor({ kind, entry }: PlanEntryEditorProps): ReactNode {
  const { haptics } = useDependencies();
  const goBack = useGoBack();
  const saveEntry = useSavePlanEntry();
  const removeEntry = useRemovePlanEntry();
  const [openSheet, setOpenSheet] = useState<"discard" | "remove" | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(planEntryFormSchema),
    defaultValues: { text: entry?.text ?? "", phoneNumber: entry?.phoneNumber ?? "" },
  });
  const allowRemoval = usePreventRemove(formState.isDirty && !isClosing, () =>
    setOpenSheet("discard"),
  );

  function closeEditor(): void {
    setOpenSheet(null);
    setIsClosing(true);
    allowRemoval();
    goBack();
  }

  const submitForm = handleSubmit((values) => {
    haptics.playImpact();
    saveEntry.mutate({ ...values, id: entry?.id, kind }, { onSuccess: closeEditor });
  });

  const removeButton = entry && (
    <IconButton
      icon="trash-outline"
      label="Remove from my plan"
      onPress={() => setOpenSheet("remove")}
    />
  );

  return (
    <ScrollScreen
      header={<NavigationBar actions={removeButton} />}
      footer={
        <Button
          label="Save"
          isBusy={saveEntry.isPending || saveEntry.isSuccess}
          onPress={() => void submitForm()}
        />
      }
    >
      <PageHeading
        title={PLAN_SECTIONS[kind].title}
        description={PLAN_SECTIONS[kind].prompt}
      />
      <PlanEntryFields kind={kind} control={control} />
      <ConfirmationSheet
        isOpen={openSheet === "discard"}
        title="Discard your changes?"
        message="What you just wrote hasn't been saved."
        confirmLabel="Discard"
        onConfirm={closeEditor}
        onClose={() => setOpenSheet(null)}
      />
      {entry && (
        <ConfirmationSheet
          isOpen={openSheet === "remove"}
          title="Remove this from your plan?"
          message={`“${entry.text}” will be deleted from this phone.`}
          confirmLabel="Remove"
          isBusy={removeEntry.isPending}
          onConfirm={() => removeEntry.mutate(entry.id, { onSuccess: closeEditor })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScrollScreen>
  );
}
