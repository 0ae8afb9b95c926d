import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { formatCount } from "../../domain/text";
import { useRemoveDownloads } from "../../hooks/useDownloads";
import { useMeditationInProgress } from "../../hooks/usePlayback";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

interface RemoveDownloadsSheetProps {
  meditations: Meditation[];
  isOpen: boolean;
  onClose: () => void;
}

export function RemoveDownloadsSheet({
  meditations,
  isOpen,
  onClose,
}: RemoveDownloadsSheetProps): ReactNode {
  const removal = useRemoveDownloads();
  const currentMeditation = useMeditationInProgress();
  const meditationIds = meditations.map(({ id }) => id);
  const singleTitle = meditations.length === 1 ? meditations[0]?.title : undefined;
  const subject = singleTitle
    ? `“${singleTitle}”`
    : formatCount(meditations.length, "download");
  const stopsPlayback =
    currentMeditation !== null && meditationIds.includes(currentMeditation.id);
  const message = `You'll need a connection to play ${singleTitle ? "it" : "them"} again. Your favourites and listening history stay.`;
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Remove ${subject}?`}
      message={
        stopsPlayback
          ? `${singleTitle ? "It" : currentMeditation.title} will stop playing. ${message}`
          : message
      }
      confirmLabel={stopsPlayback ? "Stop and remove" : "Remove"}
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate(meditationIds, { onSettled: onClose })}
    />
  );
}
