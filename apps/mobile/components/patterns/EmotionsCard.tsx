import type { ReactNode } from "react";
import { Rect } from "react-native-svg";
import { EMOTION_COLORS } from "../../constants/palettes";
import { WAKE_EMOTION_LABELS } from "../../domain/dreams/dream";
import type { Patterns } from "../../domain/patterns/patterns";
import { formatCount } from "../../domain/text";
import { useOpenMatchingDreams } from "../../hooks/usePatterns";
import { EMOTION_ICONS } from "../dreams/emotionIcons";
import { Chip, ChipGroup } from "../ui/Chip";
import { ChartCanvas } from "./ChartCanvas";
import { PatternCard } from "./PatternCard";

const TITLE = "How you woke";
const BAR_HEIGHT = 14;
const SEGMENT_GAP = 3;

type EmotionsCardProps = Pick<Patterns, "period" | "emotionCounts" | "dreamCount">;

export function EmotionsCard({
  period,
  emotionCounts,
  dreamCount: totalCount,
}: EmotionsCardProps): ReactNode {
  const openMatchingDreams = useOpenMatchingDreams();
  if (totalCount === 0) {
    return (
      <PatternCard
        title={TITLE}
        summary="Log a dream to see the feelings you wake with."
      />
    );
  }

  const shares = emotionCounts.map(
    ({ emotion, dreamCount }) =>
      `${WAKE_EMOTION_LABELS[emotion]}: ${dreamCount} of ${totalCount}`,
  );

  function renderSegments(width: number): ReactNode {
    const widthPerDream = (width - SEGMENT_GAP * (emotionCounts.length - 1)) / totalCount;
    return emotionCounts.map(({ emotion, dreamCount }, index) => {
      const precedingCount = emotionCounts
        .slice(0, index)
        .reduce((sum, entry) => sum + entry.dreamCount, 0);
      return (
        <Rect
          key={emotion}
          x={precedingCount * widthPerDream + index * SEGMENT_GAP}
          width={dreamCount * widthPerDream}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={EMOTION_COLORS[emotion]}
        />
      );
    });
  }

  return (
    <PatternCard title={TITLE} summary={`From ${formatCount(totalCount, "dream")}`}>
      <ChartCanvas
        label={["Emotions on waking", ...shares].join(". ")}
        height={BAR_HEIGHT}
        renderShapes={renderSegments}
      />
      <ChipGroup>
        {emotionCounts.map(({ emotion, dreamCount }) => (
          <Chip
            key={emotion}
            label={`${WAKE_EMOTION_LABELS[emotion]} · ${dreamCount}`}
            accessibilityLabel={`${WAKE_EMOTION_LABELS[emotion]}, ${formatCount(dreamCount, "dream")}`}
            icon={EMOTION_ICONS[emotion]}
            iconColor={EMOTION_COLORS[emotion]}
            onPress={() => openMatchingDreams({ period, emotion })}
          />
        ))}
      </ChipGroup>
    </PatternCard>
  );
}
