import { type ReactNode, useState } from "react";
import { lastExportSetting } from "../../domain/backup/backup";
import { formatDate } from "../../domain/dateFormat";
import { useExportBackup } from "../../hooks/useBackup";
import { useLocale } from "../../hooks/useDevice";
import { useSetting } from "../../hooks/useSetting";
import { Banner } from "../ui/Banner";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ListRow } from "../ui/ListRow";

export function ExportRow(): ReactNode {
  const locale = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const [lastExportedAt] = useSetting(lastExportSetting);
  const backup = useExportBackup(() => setIsConfirming(false));

  function handleClose(): void {
    backup.cancelExport();
    setIsConfirming(false);
  }

  const description = lastExportedAt
    ? `Last export ${formatDate(new Date(lastExportedAt), "dayMonthYear", locale)}`
    : "Not exported yet";

  return (
    <>
      <ListRow
        icon="share"
        label="Export my data"
        description={description}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={handleClose}
        icon="share"
        tone="primary"
        title="Export your data"
        message="Save everything you have written in one file, to keep or to restore on a new phone."
        confirmLabel={backup.progressLabel ?? "Export"}
        isBusy={backup.isPending}
        onConfirm={backup.startExport}
      >
        <Banner
          icon="lock-open"
          message="The file isn't encrypted, so keep it private."
        />
      </ConfirmationSheet>
    </>
  );
}
