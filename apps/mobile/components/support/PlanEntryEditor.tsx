import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useDependencies } from "../../context/RuntimeContext";
import {
  planEntryFormSchema,
  type PlanEntryKind,
  type SupportPlanEntry,
} from "../../domain/support/supportPlan";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRemovePlanEntry, useSavePlanEntry } from "../../hooks/useSupportPlan";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { DiscardChangesSheet } from "../ui/DiscardChangesSheet";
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
  const saveEntry = useSavePlanEntry();
  const removeEntry = useRemovePlanEntry();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(planEntryFormSchema),
    defaultValues: { text: entry?.text ?? "", phoneNumber: entry?.phoneNumber ?? "" },
  });
  const discardGuard = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    setIsConfirmingRemoval(false);
    discardGuard.closeScreen();
  }

  const submitForm = handleSubmit((values) => {
    haptics.playImpact();
    saveEntry.mutate({ ...values, id: entry?.id, kind }, { onSuccess: closeEditor });
  });

  const removeButton = entry && (
    <IconButton
      icon="trash-outline"
      label="Remove from my plan"
      onPress={() => setIsConfirmingRemoval(true)}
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
      <DiscardChangesSheet guard={discardGuard} />
      {entry && (
        <ConfirmationSheet
          isOpen={isConfirmingRemoval}
          title="Remove this from your plan?"
          message={`“${entry.text}” will be deleted from this phone.`}
          confirmLabel="Remove"
          isBusy={removeEntry.isPending}
          onConfirm={() => removeEntry.mutate(entry.id, { onSuccess: closeEditor })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </ScrollScreen>
  );
}
