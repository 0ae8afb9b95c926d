import type { WakeEmotion } from "@stillmere/shared/api";
import type { Database } from "../../db/database";
import { listDreamSummaries, listDreamSymbols } from "../../db/dreams";
import { type DreamSummary, WAKE_EMOTION_LABELS } from "../../domain/dreams/dream";
import type { DreamFilter } from "../../domain/patterns/dreamFilter";
import { getPeriodRange, type Period } from "../../domain/patterns/period";
import {
  findRecurringSymbols,
  formatSymbolLabel,
  getSymbolKey,
  type SymbolGroup,
} from "../../domain/patterns/symbols";

const RELATED_DREAM_COUNT = 3;

/** A `DreamFilter` that no longer depends on the dream that it referenced. */
export type DreamCriteria = { label: string; period?: Period } & (
  { emotion: WakeEmotion } | { symbolKey: string }
);

/** Returns null when `filter` references a dream or a symbol that does not exist. */
export function resolveDreamFilter(
  db: Database,
  filter: DreamFilter,
): DreamCriteria | null {
  if ("emotion" in filter)
    return { ...filter, label: WAKE_EMOTION_LABELS[filter.emotion] };

  const dream = listDreamSymbols(db).find(({ id }) => id === filter.dreamId);
  const name = dream?.symbolNames[filter.symbolIndex];
  if (name === undefined) return null;
  return {
    period: filter.period,
    label: formatSymbolLabel(name),
    symbolKey: getSymbolKey(name),
  };
}

export function listMatchingDreamIds(
  db: Database,
  criteria: DreamCriteria,
  now: Date,
): string[] {
  return listDreamSymbols(db, criteria.period && getPeriodRange(criteria.period, now))
    .filter((dream) =>
      "emotion" in criteria
        ? dream.wakeEmotion === criteria.emotion
        : dream.symbolNames.map(getSymbolKey).includes(criteria.symbolKey),
    )
    .map((dream) => dream.id);
}

export interface RelatedDreams {
  sharedSymbols: SymbolGroup[];
  /** The newest few of the other dreams that have one of `sharedSymbols`. */
  dreams: DreamSummary[];
}

export function loadRelatedDreams(db: Database, dreamId: string): RelatedDreams {
  const sharedSymbols = findRecurringSymbols(listDreamSymbols(db)).filter((group) =>
    group.dreamIds.includes(dreamId),
  );
  const otherDreamIds = sharedSymbols.flatMap((group) =>
    group.dreamIds.filter((id) => id !== dreamId).slice(0, RELATED_DREAM_COUNT),
  );
  const page = { after: null, limit: RELATED_DREAM_COUNT };
  return { sharedSymbols, dreams: listDreamSummaries(db, page, otherDreamIds) };
}
