import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { FONTS, RADIUS, SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const KEY_HEIGHT_FRACTION = 0.088;
const MAX_KEY_SIZE = 74;

interface PasscodeKeypadProps {
  isDisabled: boolean;
  onPressDigit: (digit: string) => void;
  onPressDelete: () => void;
}

export function PasscodeKeypad({
  isDisabled,
  onPressDigit,
  onPressDelete,
}: PasscodeKeypadProps): ReactNode {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_KEY_SIZE, Math.round(height * KEY_HEIGHT_FRACTION));
  const keyStyle = [styles.key, { width: size, height: size }];

  function renderDigit(digit: string): ReactNode {
    return (
      <PressableScale
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onPressDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText variant="title" style={styles.digit}>
          {digit}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyStyle} />
        {renderDigit("0")}
        <PressableScale
          aria-label="Delete digit"
          disabled={isDisabled}
          onPress={() => onPressDelete()}
          style={keyStyle}
        >
          <Icon name="backspace-outline" color={ARTWORK_COLORS.lightText} size={28} />
        </PressableScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.md },
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.xxl },
  key: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  digitKey: { backgroundColor: ARTWORK_COLORS.translucentFill },
  digit: { fontFamily: FONTS.semiBold },
});
