import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useArtworkUri } from "../../hooks/useCatalogue";
import { Icon } from "../ui/Icon";

interface CoverProps {
  meditationId: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A meditation's cached artwork, with a placeholder until it has been downloaded. */
export function Cover({ meditationId, style, children }: CoverProps): ReactNode {
  const colors = useColors();
  const uri = useArtworkUri(meditationId);
  return (
    <View
      aria-hidden
      style={[styles.cover, { backgroundColor: colors.primarySoft }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="leaf-outline" color={colors.primary} size={24} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    overflow: "hidden",
  },
});
