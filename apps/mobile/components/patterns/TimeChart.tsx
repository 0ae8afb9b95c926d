import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { formatDate } from "../../domain/dateFormat";
import type { Bucket, Period } from "../../domain/patterns/period";
import { useLocale } from "../../hooks/useDevice";
import { AppText } from "../ui/AppText";
import { ChartCanvas } from "./ChartCanvas";

/** Axis labels share one row or column, so they scale less than other text. */
export const AXIS_MAX_FONT_SCALE = 1.1;

const BUCKET_DATE_STYLES = {
  week: "weekday",
  month: "dayMonth",
  year: "monthYear",
} as const;

interface TimeChartProps {
  title: string;
  period: Period;
  buckets: Bucket[];
  height: number;
  /** Called only for a bucket that has samples. */
  describeBucket: (bucket: Bucket) => string;
  renderShapes: (width: number) => ReactNode;
}

/** A chart with a time axis, and a text equivalent that lists each bucket's value. */
export function TimeChart({
  title,
  period,
  buckets,
  describeBucket,
  ...canvasProps
}: TimeChartProps): ReactNode {
  const locale = useLocale();
  const dates = buckets.map(({ start }) =>
    formatDate(start, BUCKET_DATE_STYLES[period], locale),
  );
  const descriptions = buckets.flatMap((bucket, index) =>
    bucket.sampleCount > 0 ? `${dates[index]}: ${describeBucket(bucket)}` : [],
  );
  const isWeek = period === "week";
  const axisLabels = isWeek
    ? dates
    : [dates[0], period === "year" ? "This month" : "Today"];

  return (
    <View style={styles.chart}>
      <ChartCanvas {...canvasProps} label={[title, ...descriptions].join(". ")} />
      <View aria-hidden style={styles.axis}>
        {axisLabels.map((label, index) => (
          <AppText
            key={index}
            variant="badge"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            style={isWeek && styles.dayLabel}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  axis: { flexDirection: "row", justifyContent: "space-between" },
  // A long name can extend beyond its column.
  dayLabel: { flex: 1, marginHorizontal: -SPACING.xs },
});
