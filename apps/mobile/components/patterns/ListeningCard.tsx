import type { ReactNode } from "react";
import { type Patterns, sumMinutes } from "../../domain/patterns/patterns";
import { sumBuckets } from "../../domain/patterns/period";
import { formatCount } from "../../domain/text";
import { ColumnSeries } from "./ColumnSeries";
import { PatternCard } from "./PatternCard";
import { TimeChart } from "./TimeChart";

const TITLE = "Minutes of stillness";
const CHART_HEIGHT = 72;

type ListeningCardProps = Pick<Patterns, "period" | "listeningBuckets">;

export function ListeningCard({
  period,
  listeningBuckets,
}: ListeningCardProps): ReactNode {
  const minutes = sumMinutes(listeningBuckets);
  if (minutes === 0) {
    return (
      <PatternCard
        title={TITLE}
        summary="Time you spend listening will be counted here."
      />
    );
  }

  const playCount = sumBuckets(listeningBuckets, "sampleCount");
  const totals = listeningBuckets.map((bucket) => bucket.total);
  return (
    <PatternCard
      title={TITLE}
      summary={`${formatCount(minutes, "minute")} in ${formatCount(playCount, "session")}`}
    >
      <TimeChart
        title="Minutes listened"
        period={period}
        buckets={listeningBuckets}
        height={CHART_HEIGHT}
        describeBucket={(bucket) => formatCount(sumMinutes([bucket]), "minute")}
        renderShapes={(width) => (
          <ColumnSeries values={totals} width={width} height={CHART_HEIGHT} />
        )}
      />
    </PatternCard>
  );
}
