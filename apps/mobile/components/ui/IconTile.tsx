import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/PaletteContext";
import { Icon, type IconName } from "./Icon";

/** A palette role that has a matching soft background. */
export type Tone = "primary" | "accent" | "danger";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A six-digit hex colour that replaces `tone`. */
  tint?: string;
  size?: number;
}

export function IconTile({
  icon,
  tone = "primary",
  tint,
  size = 40,
}: IconTileProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tint ? `${tint}29` : colors[`${tone}Soft`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Icon name={icon} color={tint ?? colors[tone]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
