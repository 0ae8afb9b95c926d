import { type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { FadeIn } from "./FadeIn";
import { Screen } from "./Screen";

/** Measured from the caret. It keeps a field's error, counter or suggestions above the footer. */
const FIELD_FOOTER_CLEARANCE = 72;

interface ScrollScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The screen's main actions. They stay above the keyboard. */
  footer?: ReactNode;
}

/** A screen outside the tabs whose content scrolls and keeps the focused field in view. */
export function ScrollScreen({ children, header, footer }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          !footer && { paddingBottom: insets.bottom },
        ]}
      >
        <FadeIn entrance="screen" style={styles.content}>
          {children}
        </FadeIn>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
