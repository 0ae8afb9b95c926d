import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ReactNode, use, useEffect, useRef } from "react";
import { type HostInstance, Keyboard, useWindowDimensions, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { createStylesHook, PaletteContext } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { useBackButtonHandler } from "../../hooks/useBackNavigation";
import { useRegisterOpenSheet } from "../../hooks/useOverlays";
import { AppText } from "./AppText";

const EXIT_ANIMATION = FadeOut.duration(160);

/** Sheets appear in this portal host, which the passcode screen covers. */
export const SHEET_HOST_NAME = "sheets";

export interface SheetProps {
  isOpen: boolean;
  /** Called after a swipe, a tap on the backdrop or Android's back action. */
  onClose: () => void;
  title: string;
  message?: string;
  /** An icon or artwork above the title. */
  illustration?: ReactNode;
  /** Rendered outside the route, so hooks that read the route's context do not work in it. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  const palette = use(PaletteContext);
  if (!isOpen) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <PaletteContext value={palette}>
        <SheetPanel {...panelProps} />
      </PaletteContext>
    </Portal>
  );
}

/** An open sheet that fills its parent, with no portal. */
export function SheetPanel({
  onClose,
  title,
  message,
  illustration,
  children,
}: Omit<SheetProps, "isOpen">): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { accessibility } = useDependencies();
  const titleRef = useRef<HostInstance>(null);

  useRegisterOpenSheet();
  useBackButtonHandler(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  function handlePositionChange(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) accessibility.moveFocusTo(titleRef.current);
  }

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top}
        // After a window resize, the library does not move a sheet that has no gap above it.
        maxDynamicContentSize={windowHeight - insets.top - SPACING.sm}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={handlePositionChange}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            style={[styles.content, { marginBottom: insets.bottom }]}
          >
            {illustration}
            <AppText ref={titleRef} role="heading" variant="sheetTitle">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textMuted">{message}</AppText>}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library's own background and handle are screen reader stops with technical labels.
function Background(): ReactNode {
  return <View style={useStyles().background} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: "absolute", inset: 0 },
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.outline}80`,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
}));
