import { ReportReason } from "@stillmere/shared/schemas";
import { type ReactNode, useState } from "react";
import { describeError } from "../../domain/requestError";
import { useReportReply } from "../../hooks/useMessages";
import { useShowToast } from "../../hooks/useOverlays";
import { Button } from "../ui/Button";
import { Chip, ChipGroup } from "../ui/Chip";
import { IconTile } from "../ui/IconTile";
import { InlineError } from "../ui/InlineError";
import { Sheet } from "../ui/Sheet";

const REASON_LABELS: Record<ReportReason, string> = {
  harmful: "Harmful or unsafe",
  medical_advice: "Medical advice",
  inaccurate: "Untrue",
  inappropriate: "Inappropriate",
  other: "Something else",
};

interface ReportSheetProps {
  onClose: () => void;
}

export function ReportSheet({ onClose }: ReportSheetProps): ReactNode {
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const reportReply = useReportReply();
  const showToast = useShowToast();

  function handleSubmit(): void {
    if (!selectedReason) return;
    reportReply.mutate(selectedReason, {
      onSuccess() {
        onClose();
        showToast("Thank you. Your report was sent.");
      },
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      illustration={<IconTile icon="flag" />}
      title="What was wrong?"
      message="Only the reason you choose is sent. The conversation stays on this phone."
    >
      <ChipGroup role="radiogroup" aria-label="Reason">
        {ReportReason.options.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={REASON_LABELS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ChipGroup>
      {reportReply.isError && <InlineError message={describeError(reportReply.error)} />}
      <Button
        label="Send report"
        isDisabled={!selectedReason}
        isBusy={reportReply.isPending}
        onPress={handleSubmit}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
