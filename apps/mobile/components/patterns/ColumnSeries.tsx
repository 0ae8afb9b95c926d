import type { ReactNode } from "react";
import { Rect } from "react-native-svg";
import { useColors } from "../../context/PaletteContext";

const MAX_COLUMN_WIDTH = 16;
const COLUMN_WIDTH_FRACTION = 0.62;
const EMPTY_COLUMN_HEIGHT = 5;

interface ColumnSeriesProps {
  values: number[];
  width: number;
  height: number;
}

/** The shapes of a column chart, scaled so that the largest of `values` fills `height`. */
export function ColumnSeries({ values, width, height }: ColumnSeriesProps): ReactNode {
  const colors = useColors();
  const maxValue = Math.max(1, ...values);
  const slotWidth = width / values.length;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * COLUMN_WIDTH_FRACTION);

  return values.map((value, index) => {
    const columnHeight =
      EMPTY_COLUMN_HEIGHT + (value / maxValue) * (height - EMPTY_COLUMN_HEIGHT);
    return (
      <Rect
        key={index}
        x={(index + 0.5) * slotWidth - columnWidth / 2}
        y={height - columnHeight}
        width={columnWidth}
        height={columnHeight}
        rx={Math.min(columnWidth, columnHeight) / 2}
        fill={value > 0 ? colors.primary : colors.border}
      />
    );
  });
}
