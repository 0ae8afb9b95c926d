import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../context/PaletteContext";
import { Card } from "./Card";

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: 14, paddingVertical: 0, overflow: "hidden" },
  // Moves the first row's divider out of the card.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
