import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ARTWORK, type ArtworkName } from "../../constants/artwork";
import { RADIUS } from "../../constants/tokens";

interface ArtworkTileProps {
  artwork: ArtworkName;
}

export function ArtworkTile({ artwork }: ArtworkTileProps): ReactNode {
  return <Image aria-hidden source={ARTWORK[artwork]} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: { width: 56, height: 56, borderRadius: RADIUS.field },
});
