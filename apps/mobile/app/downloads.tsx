import type { Meditation } from "@stillmere/shared/schemas";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { DownloadItem } from "../components/meditate/DownloadItem";
import { RemoveDownloadsSheet } from "../components/meditate/RemoveDownloadsSheet";
import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { ListGroup } from "../components/ui/ListGroup";
import { NavigationBar } from "../components/ui/NavigationBar";
import { PageHeading } from "../components/ui/PageHeading";
import { ScrollScreen } from "../components/ui/ScrollScreen";
import { Section } from "../components/ui/Section";
import { formatFileSize } from "../domain/meditate/mediaFile";
import {
  type Download,
  useAvailableDownloads,
  useDownloads,
} from "../hooks/useDownloads";

export default function DownloadsScreen(): ReactNode {
  const router = useRouter();
  const { downloads, totalBytes } = useDownloads();
  const availableDownloads = useAvailableDownloads();
  const [selection, setSelection] = useState<Meditation[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmRemoval(removedDownloads: Download[]): void {
    setSelection(removedDownloads.map(({ meditation }) => meditation));
    setIsSheetOpen(true);
  }

  function renderItem(download: Download): ReactNode {
    return (
      <DownloadItem
        key={download.meditation.id}
        {...download}
        onRemove={() => confirmRemoval([download])}
      />
    );
  }

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageHeading
        title="Downloads"
        description="Sessions you play or download stay on this phone, so they work offline."
      />
      {downloads.length > 0 && (
        <Section title={`On this phone · ${formatFileSize(totalBytes)}`}>
          <ListGroup>{downloads.map(renderItem)}</ListGroup>
          {downloads.length > 1 && (
            <Button
              label="Remove all"
              variant="plain"
              onPress={() => confirmRemoval(downloads)}
            />
          )}
        </Section>
      )}
      {availableDownloads.length > 0 && (
        <Section title="Available to download">
          <ListGroup>{availableDownloads.map(renderItem)}</ListGroup>
        </Section>
      )}
      {downloads.length + availableDownloads.length === 0 && (
        <EmptyState
          artwork="waves"
          title="No downloads yet"
          message="Connect to save your first session."
          action={{
            label: "Take a breath",
            icon: "leaf",
            onPress: () => router.navigate("/breathe"),
          }}
        />
      )}
      <RemoveDownloadsSheet
        meditations={selection}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollScreen>
  );
}
