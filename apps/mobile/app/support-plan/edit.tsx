import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanEntryEditor } from "../../components/support/PlanEntryEditor";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { planEntryKindSchema } from "../../domain/support/supportPlan";
import { useSupportPlan } from "../../hooks/useSupportPlan";

const kindParamSchema = planEntryKindSchema.catch("warning_sign");

export default function EditPlanEntryScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; kind?: string }>();
  const planQuery = useSupportPlan();
  if (!planQuery.isSuccess) return <QueryFallbackScreen query={planQuery} />;

  const entry = planQuery.data.find(({ id }) => id === params.id);
  return (
    <PlanEntryEditor
      kind={entry?.kind ?? kindParamSchema.parse(params.kind)}
      entry={entry}
    />
  );
}
