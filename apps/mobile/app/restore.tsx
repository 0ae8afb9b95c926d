import type { ReactNode } from "react";
import { RestoreControls } from "../components/backup/RestoreControls";
import { RestoreSummary } from "../components/backup/RestoreSummary";
import { Button } from "../components/ui/Button";
import { InfoList, type InfoRowProps } from "../components/ui/InfoRow";
import { NavigationBar } from "../components/ui/NavigationBar";
import { PageHeading } from "../components/ui/PageHeading";
import { ScrollScreen } from "../components/ui/ScrollScreen";
import { BACKUP_FORMAT } from "../domain/backup/backup";
import { useGoBack } from "../hooks/useBackNavigation";
import { useRestoreBackup } from "../hooks/useBackup";

const RESTORE_FACTS: InfoRowProps[] = [
  {
    icon: "document-text",
    title: "Find your export",
    message: `Its name starts with “${BACKUP_FORMAT}”.`,
  },
  {
    icon: "layers",
    title: "Newer writing stays",
    message: "The file is added to what is here, and nothing is added twice.",
  },
  {
    icon: "lock-closed",
    title: "Read on this phone",
    message: "The file is never uploaded.",
  },
];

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
      <InfoList items={RESTORE_FACTS} />
    </ScrollScreen>
  );
}
