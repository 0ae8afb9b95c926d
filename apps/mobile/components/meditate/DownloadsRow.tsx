import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { formatFileSize } from "../../domain/meditate/mediaFile";
import { useDownloads } from "../../hooks/useDownloads";
import { ListRow } from "../ui/ListRow";

export function DownloadsRow(): ReactNode {
  const router = useRouter();
  const { totalBytes } = useDownloads();
  return (
    <ListRow
      icon="cloud-download"
      label="Downloads"
      value={totalBytes === 0 ? "None" : formatFileSize(totalBytes)}
      onPress={() => router.navigate("/downloads")}
    />
  );
}
