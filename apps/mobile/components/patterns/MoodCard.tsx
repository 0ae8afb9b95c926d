import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Line, Path } from "react-native-svg";
import { SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { MOOD_LABELS } from "../../domain/companion/mood";
import { createCurvePath, plotMoods } from "../../domain/patterns/chartGeometry";
import { describeMeanMood, type Patterns } from "../../domain/patterns/patterns";
import { type Bucket, sumBuckets } from "../../domain/patterns/period";
import { formatCount } from "../../domain/text";
import { AppText } from "../ui/AppText";
import { PatternCard } from "./PatternCard";
import { AXIS_MAX_FONT_SCALE, TimeChart } from "./TimeChart";

const MIN_TAG_COUNT = 3;
const CHART_HEIGHT = 112;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - PLOT_TOP;
const AXIS_MOODS = [5, 3, 1] as const;

type MoodCardProps = Pick<Patterns, "period" | "moodBuckets">;

export function MoodCard({ period, moodBuckets }: MoodCardProps): ReactNode {
  const tagCount = sumBuckets(moodBuckets, "sampleCount");
  if (tagCount < MIN_TAG_COUNT) {
    return (
      <PatternCard
        title="Mood"
        summary="Not enough mood tags yet. Add one to a message with “Reflect on this”."
      />
    );
  }

  const summary = `On average ${describeMeanMood(moodBuckets)}, from ${formatCount(tagCount, "mood tag")}`;
  if (moodBuckets.filter(({ sampleCount }) => sampleCount > 0).length === 1) {
    return (
      <PatternCard
        title="Mood"
        summary={`${summary}. They are too close together to show a change over time.`}
      />
    );
  }

  return (
    <PatternCard title="Mood" summary={summary}>
      <View style={styles.row}>
        <View aria-hidden style={styles.axis}>
          {AXIS_MOODS.map((mood) => (
            <AppText
              key={mood}
              variant="badge"
              color="textMuted"
              maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            >
              {MOOD_LABELS[mood]}
            </AppText>
          ))}
        </View>
        <View style={styles.chart}>
          <TimeChart
            title="Mood over time"
            period={period}
            buckets={moodBuckets}
            height={CHART_HEIGHT}
            describeBucket={(bucket) => describeMeanMood([bucket])}
            renderShapes={(width) => <MoodCurve buckets={moodBuckets} width={width} />}
          />
        </View>
      </View>
    </PatternCard>
  );
}

interface MoodCurveProps {
  buckets: Bucket[];
  width: number;
}

function MoodCurve({ buckets, width }: MoodCurveProps): ReactNode {
  const colors = useColors();
  const points = plotMoods(buckets, { width, top: PLOT_TOP, bottom: PLOT_BOTTOM });
  const curvePath = createCurvePath(points);
  return (
    <>
      <Path
        d={`${curvePath} V ${PLOT_BOTTOM} H ${points[0]?.x} Z`}
        fill={colors.primarySoft}
      />
      {[PLOT_TOP, CHART_HEIGHT / 2, PLOT_BOTTOM].map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path d={curvePath} fill="none" stroke={colors.primary} strokeWidth={2.5} />
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3.2} fill={colors.primary} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  axis: { height: CHART_HEIGHT, justifyContent: "space-between" },
  chart: { flex: 1 },
});
