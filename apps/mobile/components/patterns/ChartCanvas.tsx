import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

interface ChartCanvasProps {
  /** The text equivalent that a screen reader announces. */
  label: string;
  height: number;
  renderShapes: (width: number) => ReactNode;
}

/** An SVG image as wide as its parent. */
export function ChartCanvas({
  label,
  height,
  renderShapes,
}: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {renderShapes(width)}
        </Svg>
      )}
    </View>
  );
}
