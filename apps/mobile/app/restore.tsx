import type { ReactNode } from "react";
import { RestoreControls } from "../components/backup/RestoreControls";
import { RestoreGuide } from "../components/backup/RestoreGuide";
import { RestoreSummary } from "../components/backup/RestoreSummary";
import { Button } from "../components/ui/Button";
import { NavigationBar } from "../components/ui/NavigationBar";
import { PageHeading } from "../components/ui/PageHeading";
import { ScrollScreen } from "../components/ui/ScrollScreen";
import { useGoBack } from "../hooks/useBackNavigation";
import { useRestoreBackup } from "../hooks/useBackup";

export default function RestoreScreen(): ReactNode {
  const goBack = useGoBack();
  const restore = useRestoreBackup();

  if (restore.result) {
    return (
      <ScrollScreen
        key="summary"
        header={<NavigationBar />}
        footer={<Button label="Done" onPress={goBack} />}
      >
        <RestoreSummary result={restore.result} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={<RestoreControls restore={restore} />}
    >
      <PageHeading
        icon="download"
        title="Restore from a file"
        description="Bring back your conversations, dreams and notes from a Stillmere export."
      />
      <RestoreGuide />
    </ScrollScreen>
  );
}
