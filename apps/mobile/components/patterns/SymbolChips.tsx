import type { ReactNode } from "react";
import type { Period } from "../../domain/patterns/period";
import type { SymbolOccurrence } from "../../domain/patterns/symbols";
import { formatCount } from "../../domain/text";
import { useOpenMatchingDreams } from "../../hooks/usePatterns";
import { Chip, ChipGroup } from "../ui/Chip";

const MAX_CHIP_COUNT = 15;

interface SymbolChipsProps {
  symbols: (SymbolOccurrence & { dreamCount?: number })[];
  /** Without a period, a chip opens its dreams from the whole journal. */
  period?: Period;
}

export function SymbolChips({ symbols, period }: SymbolChipsProps): ReactNode {
  const openMatchingDreams = useOpenMatchingDreams();
  return (
    <ChipGroup>
      {symbols.slice(0, MAX_CHIP_COUNT).map(({ key, label, reference, dreamCount }) => (
        <Chip
          key={key}
          label={dreamCount ? `${label} · ${dreamCount}` : label}
          accessibilityLabel={`${label}, ${dreamCount ? formatCount(dreamCount, "dream") : "all dreams"}`}
          onPress={() => openMatchingDreams({ ...reference, period })}
        />
      ))}
    </ChipGroup>
  );
}
