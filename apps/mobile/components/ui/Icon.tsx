import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative glyph. The control around it carries the accessible label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}
