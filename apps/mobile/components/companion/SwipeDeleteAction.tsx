import type { ReactNode } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";

interface SwipeDeleteActionProps {
  /** From 0 for a closed row to 1 for an open one. */
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the row's accessibility action. */
export function SwipeDeleteAction({
  progress,
  onPress,
}: SwipeDeleteActionProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={fadeStyle}>
      <PressableScale aria-label="Delete" onPress={onPress} style={useStyles().button}>
        <Icon name="trash" color={useColors().onPrimary} />
        <AppText variant="badge" color="onPrimary">
          Delete
        </AppText>
      </PressableScale>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
