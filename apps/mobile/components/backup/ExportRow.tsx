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
  const exportBackup = useExportBackup();
  const closeSheet = (): void => setIsConfirming(false);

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
        onClose={closeSheet}
        icon="share"
        tone="primary"
        title="Export your data"
        message="Your writing is only on this phone, so moving to a new one needs an export. It puts everything in one file."
        confirmLabel={exportBackup.isPending ? "Preparing your file…" : "Export"}
        isBusy={exportBackup.isPending}
        onConfirm={() => exportBackup.mutate(undefined, { onSuccess: closeSheet })}
      >
        <Banner
          icon="lock-open"
          message="The file isn't encrypted, so keep it private."
        />
      </ConfirmationSheet>
    </>
  );
}
