import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import {
  MatchingDreamList,
  NoMatchingDreams,
} from "../../components/patterns/MatchingDreamList";
import { dreamFilterSchema } from "../../domain/patterns/dreamFilter";
import { useDreamCriteria } from "../../hooks/usePatterns";

export default function MatchingDreamsScreen(): ReactNode {
  const filter = dreamFilterSchema.safeParse(useLocalSearchParams()).data;
  const criteria = useDreamCriteria(filter);
  return criteria ? <MatchingDreamList criteria={criteria} /> : <NoMatchingDreams />;
}
