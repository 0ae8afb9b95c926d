import { Perspective } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { PERSPECTIVE_TEXTS } from "../../domain/companion/perspective";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { SelectableCard } from "../ui/SelectableCard";
import { Sheet, type SheetProps } from "../ui/Sheet";

const PERSPECTIVE_ICONS: Record<Perspective, IconName> = {
  balanced: "compass",
  person_centred: "heart",
  psychoanalytic: "layers",
  jungian: "moon",
};

interface PerspectiveSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  selectedPerspective: Perspective;
  onSelect: (perspective: Perspective) => void;
}

export function PerspectiveSheet({
  selectedPerspective,
  onSelect,
  ...sheetProps
}: PerspectiveSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      title="Choose a perspective"
      message="It shapes how your companion listens in this conversation."
    >
      {Perspective.options.map((perspective) => (
        <SelectableCard
          key={perspective}
          {...PERSPECTIVE_TEXTS[perspective]}
          role="radio"
          leading={<IconTile icon={PERSPECTIVE_ICONS[perspective]} />}
          isSelected={perspective === selectedPerspective}
          onPress={() => onSelect(perspective)}
        />
      ))}
    </Sheet>
  );
}
