import type { ReactNode } from "react";
import type { Period } from "../../domain/patterns/period";
import type { SymbolGroup } from "../../domain/patterns/symbols";
import { formatCount } from "../../domain/text";
import { useOpenMatchingDreams } from "../../hooks/usePatterns";
import { Chip, ChipGroup } from "../ui/Chip";

const MAX_CHIP_COUNT = 15;

interface SymbolChipsProps {
  symbols: SymbolGroup[];
  period?: Period;
}

export function SymbolChips({ symbols, period }: SymbolChipsProps): ReactNode {
  const openMatchingDreams = useOpenMatchingDreams();
  return (
    <ChipGroup>
      {symbols.slice(0, MAX_CHIP_COUNT).map(({ key, label, reference, dreamIds }) => (
        <Chip
          key={key}
          label={`${label} · ${dreamIds.length}`}
          accessibilityLabel={`${label}, ${formatCount(dreamIds.length, "dream")}`}
          onPress={() => openMatchingDreams({ ...reference, period })}
        />
      ))}
    </ChipGroup>
  );
}
