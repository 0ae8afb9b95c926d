import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../constants/tokens";
import { useDependencies } from "../../context/RuntimeContext";
import { PASSCODE_LENGTH } from "../../domain/passcode/passcode";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../ui/AppText";
import { InlineError } from "../ui/InlineError";
import { NavigationBar } from "../ui/NavigationBar";
import { NightScene } from "../ui/NightScene";
import { PasscodeDots } from "./PasscodeDots";
import { PasscodeKeypad } from "./PasscodeKeypad";

interface PasscodePromptProps {
  title: string;
  hint?: string;
  /** Shown until the user enters the next digit. */
  error?: string;
  isDisabled?: boolean;
  onSubmit: (passcode: string) => void;
  onBack?: () => void;
  links?: ReactNode;
}

export function PasscodePrompt({
  title,
  hint,
  error,
  isDisabled = false,
  onSubmit,
  onBack,
  links,
}: PasscodePromptProps): ReactNode {
  const { haptics } = useDependencies();
  const [digits, setDigits] = useState("");

  useAnnouncement(title);

  function handlePressDigit(digit: string): void {
    haptics.playSelection();
    const newDigits = digits + digit;
    const isComplete = newDigits.length === PASSCODE_LENGTH;
    setDigits(isComplete ? "" : newDigits);
    if (isComplete) onSubmit(newDigits);
  }

  return (
    <NightScene
      artwork="welcome"
      foreground={onBack && <NavigationBar isOverArtwork onDismiss={onBack} />}
    >
      <AppText role="heading" variant="sheetTitle" align="center">
        {title}
      </AppText>
      <PasscodeDots digitCount={digits.length} />
      <View style={styles.message}>
        {error !== undefined && digits === "" ? (
          <InlineError message={error} />
        ) : (
          <AppText variant="caption" color="textMuted" align="center">
            {hint}
          </AppText>
        )}
      </View>
      <PasscodeKeypad
        isDisabled={isDisabled}
        onPressDigit={handlePressDigit}
        onPressDelete={() => setDigits(digits.slice(0, -1))}
      />
      <View style={styles.links}>{links}</View>
    </NightScene>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: SPACING.xxl, alignItems: "center" },
  links: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: SPACING.xxl,
  },
});
