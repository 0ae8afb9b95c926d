import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { SIZES } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useAvailability } from "../../hooks/useCatalogue";
import {
  useCancelDownload,
  useDownloadFraction,
  useIsDownloaded,
  useSaveForOffline,
} from "../../hooks/useDownloads";
import type { ButtonVariant } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

const RING_WIDTH = 3;
const RING_RADIUS = (SIZES.touchTarget - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_SHAPE = {
  cx: "50%",
  cy: "50%",
  r: RING_RADIUS,
  fill: "none",
  strokeWidth: RING_WIDTH,
};

interface DownloadButtonProps {
  meditation: Meditation;
  variant: Extract<ButtonVariant, "plain" | "translucent">;
  onRemove: () => void;
}

/** Starts or cancels the meditation's download, or asks for its removal. */
export function DownloadButton({
  meditation,
  variant,
  onRemove,
}: DownloadButtonProps): ReactNode {
  const { id, title } = meditation;
  const colors = useColors();
  const isPlayable = useAvailability(meditation) === "playable";
  const isDownloaded = useIsDownloaded(id);
  const fraction = useDownloadFraction(id);
  const download = useSaveForOffline();
  const cancellation = useCancelDownload();

  if (isDownloaded) {
    return (
      <IconButton
        icon={variant === "plain" ? "trash-outline" : "cloud-done"}
        label={`Remove download of ${title}`}
        variant={variant}
        onPress={onRemove}
      />
    );
  }
  if (fraction === null) {
    return (
      <IconButton
        icon="cloud-download-outline"
        label={`Download ${title}`}
        variant={variant}
        isDisabled={!isPlayable}
        onPress={() => download.mutate(meditation)}
      />
    );
  }
  return (
    <View>
      <IconButton
        icon="stop"
        label={`Cancel download of ${title}`}
        variant={variant}
        onPress={() => cancellation.mutate(id)}
      />
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZES.touchTarget} height={SIZES.touchTarget}>
          <Circle {...RING_SHAPE} stroke={colors.primary} strokeOpacity={0.25} />
          <Circle
            {...RING_SHAPE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    pointerEvents: "none",
    transform: [{ rotate: "-90deg" }],
  },
});
