import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { Button } from "../ui/Button";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SignedInBar } from "./SignedInBar";

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepNumber: 1 | 2 | 3;
  onContinue: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  onContinue,
  children,
}: OnboardingStepProps): ReactNode {
  return (
    <ScrollScreen
      header={
        <>
          {stepNumber === 1 ? <SignedInBar /> : <NavigationBar />}
          <StepProgress stepNumber={stepNumber} />
        </>
      }
      footer={
        stepNumber === STEP_COUNT ? (
          <Button label="Begin" onPress={onContinue} />
        ) : (
          <Button label="Continue" trailingIcon="arrow-forward" onPress={onContinue} />
        )
      }
    >
      {children}
    </ScrollScreen>
  );
}

function StepProgress({
  stepNumber,
}: Pick<OnboardingStepProps, "stepNumber">): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${STEP_COUNT}`}
      style={styles.progress}
    >
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < stepNumber && styles.filledSegment]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: {
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 2,
    paddingBottom: SPACING.md,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  filledSegment: { backgroundColor: colors.primary },
}));
