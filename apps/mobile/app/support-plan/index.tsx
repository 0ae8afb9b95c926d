import type { ReactNode } from "react";
import { PlanSection } from "../../components/support/PlanSection";
import { Chip } from "../../components/ui/Chip";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { PageHeading } from "../../components/ui/PageHeading";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { planEntryKindSchema } from "../../domain/support/supportPlan";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import { useSupportPlan } from "../../hooks/useSupportPlan";

export default function SupportPlanScreen(): ReactNode {
  const planQuery = useSupportPlan();
  const openSupportSheet = useOpenSupportSheet();
  if (!planQuery.isSuccess) return <QueryFallbackScreen query={planQuery} />;

  const supportButton = (
    <Chip icon="help-buoy" label="Get support" onPress={openSupportSheet} />
  );
  return (
    <ScrollScreen header={<NavigationBar actions={supportButton} />}>
      <PageHeading
        title="My support plan"
        description="Your own words, ready for a hard moment. They stay on this phone."
      />
      {planEntryKindSchema.options.map((kind) => (
        <PlanSection
          key={kind}
          kind={kind}
          entries={planQuery.data.filter((entry) => entry.kind === kind)}
        />
      ))}
    </ScrollScreen>
  );
}
