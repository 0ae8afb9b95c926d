import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSupportSheetState } from "../../hooks/useOverlays";
import { ScreenOverlay } from "../ui/ScreenOverlay";
import { BreathingExercise } from "./BreathingExercise";
import { RegionPicker } from "./RegionPicker";
import { SupportSheet } from "./SupportSheet";

interface SupportLayerProps {
  children: ReactNode;
}

/** Draws Support above `children`, which hold the routes, other sheets and the lock screen. */
export function SupportLayer({ children }: SupportLayerProps): ReactNode {
  const { isOpen, close } = useSupportSheetState();
  return (
    <>
      <View aria-hidden={isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isOpen && <SupportViews onClose={close} />}
    </>
  );
}

interface SupportViewsProps {
  onClose: () => void;
}

// These views are not routes, because the navigator is hidden while the app is locked.
function SupportViews({ onClose }: SupportViewsProps): ReactNode {
  const [view, setView] = useState<"sheet" | "regions" | "breathing">("sheet");
  const showSheet = (): void => setView("sheet");

  if (view === "sheet") {
    return (
      <SupportSheet
        onClose={onClose}
        onBreathe={() => setView("breathing")}
        onChangeRegion={() => setView("regions")}
      />
    );
  }
  return (
    <ScreenOverlay onBack={showSheet}>
      {view === "regions" && <RegionPicker onClose={showSheet} />}
      {view === "breathing" && <BreathingExercise onClose={showSheet} />}
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
