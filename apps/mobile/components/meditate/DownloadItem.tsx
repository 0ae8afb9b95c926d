import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { formatFileSize } from "../../domain/meditate/mediaFile";
import { formatLength } from "../../domain/meditate/meditation";
import { useAvailability } from "../../hooks/useCatalogue";
import type { Download } from "../../hooks/useDownloads";
import { useOpenMeditation } from "../../hooks/usePlayback";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { PressableScale } from "../ui/PressableScale";
import { Cover } from "./Cover";
import { DownloadButton } from "./DownloadButton";

interface DownloadItemProps extends Download {
  onRemove: () => void;
}

export function DownloadItem({
  meditation,
  sizeBytes,
  onRemove,
}: DownloadItemProps): ReactNode {
  const openMeditation = useOpenMeditation(meditation);
  const isLocked = useAvailability(meditation) === "locked";
  const showsCover = useHasWidthForDecoration();
  const details = [
    isLocked ? "Locked" : formatLength(meditation),
    formatFileSize(sizeBytes),
  ];
  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={[meditation.title, ...details].join(", ")}
        onPress={openMeditation}
        style={styles.summary}
      >
        {showsCover && <Cover meditationId={meditation.id} style={styles.cover} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{meditation.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {details.join(" · ")}
          </AppText>
        </View>
      </PressableScale>
      <DownloadButton meditation={meditation} variant="plain" onRemove={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  cover: { width: 52, height: 52 },
  text: { flex: 1 },
});
