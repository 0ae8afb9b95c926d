import type { Meditation } from "@stillmere/shared/schemas";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useDependencies } from "../../context/RuntimeContext";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useFavoriteIds, useSetFavorite } from "../../hooks/useFavorites";
import { DownloadButton } from "../meditate/DownloadButton";
import { RemoveDownloadsSheet } from "../meditate/RemoveDownloadsSheet";
import { IconButton } from "../ui/IconButton";
import { getScrimColor } from "./scrim";

interface PlayerHeaderProps {
  meditation: Meditation;
}

export function PlayerHeader({ meditation }: PlayerHeaderProps): ReactNode {
  const goBack = useGoBack();
  const { haptics } = useDependencies();
  const isFavorite = useFavoriteIds().includes(meditation.id);
  const favoriteChange = useSetFavorite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleFavoritePress(): void {
    haptics.playSelection();
    favoriteChange.mutate({ meditationId: meditation.id, isFavorite: !isFavorite });
  }

  return (
    <View style={styles.header}>
      <View style={[styles.buttonBase, styles.leading]}>
        <IconButton
          icon="chevron-down"
          label="Minimise"
          variant="translucent"
          onPress={goBack}
        />
      </View>
      <View style={styles.buttonBase}>
        <IconButton
          icon={isFavorite ? "heart" : "heart-outline"}
          label={isFavorite ? "Remove from favourites" : "Add to favourites"}
          variant="translucent"
          onPress={handleFavoritePress}
        />
      </View>
      <View style={styles.buttonBase}>
        <DownloadButton
          meditation={meditation}
          variant="translucent"
          onRemove={() => setIsSheetOpen(true)}
        />
      </View>
      <RemoveDownloadsSheet
        meditations={[meditation]}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  // Keeps a translucent button legible on a light cover.
  buttonBase: { borderRadius: RADIUS.pill, backgroundColor: getScrimColor(0.68) },
  leading: { marginRight: "auto" },
});
