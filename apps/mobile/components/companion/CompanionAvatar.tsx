import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ARTWORK } from "../../constants/artwork";
import { useColors } from "../../context/PaletteContext";
import { PulseRing } from "../ui/PulseRing";

interface CompanionAvatarProps {
  size: number;
}

export function CompanionAvatar({ size }: CompanionAvatarProps): ReactNode {
  return (
    <PulseRing color={useColors().primary}>
      <Image
        source={ARTWORK.companionAvatar}
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    </PulseRing>
  );
}
