import type { WakeEmotion } from "@stillmere/shared/api";
import type { Database } from "../../db/database";
import { findDream, listDreamSummaries } from "../../db/dreams";
import {
  findDreamSymbols,
  listAdjacentDreamSymbols,
  listDreamSymbols,
} from "../../db/dreamSymbols";
import { type DreamSummary, WAKE_EMOTION_LABELS } from "../../domain/dreams/dream";
import type { DreamFilter } from "../../domain/patterns/dreamFilter";
import { getPeriodRange, type Period } from "../../domain/patterns/period";
import { formatSymbolLabel, getSymbolKey } from "../../domain/patterns/symbolName";
import { findSharedSymbols, type SymbolOccurrence } from "../../domain/patterns/symbols";

const RELATED_DREAM_COUNT = 3;
/** A dream is compared with this many on each side, so that opening it takes bounded time. */
const ADJACENT_DREAM_COUNT = 200;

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

  const name = findDreamSymbols(db, filter.dreamId)?.symbolNames[filter.symbolIndex];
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
  symbols: SymbolOccurrence[];
  /** The few other dreams that have the most of `symbols`, newest first. */
  dreams: DreamSummary[];
}

export function loadRelatedDreams(db: Database, dreamId: string): RelatedDreams {
  const dream = findDream(db, dreamId);
  const dreamSymbols = findDreamSymbols(db, dreamId);
  if (!dream || !dreamSymbols?.symbolNames.length) return { symbols: [], dreams: [] };

  const { symbols, dreamIds } = findSharedSymbols(
    dreamSymbols,
    listAdjacentDreamSymbols(db, dream, ADJACENT_DREAM_COUNT),
  );
  const page = { after: null, limit: RELATED_DREAM_COUNT };
  return { symbols, dreams: listDreamSummaries(db, page, dreamIds.slice(0, page.limit)) };
}
