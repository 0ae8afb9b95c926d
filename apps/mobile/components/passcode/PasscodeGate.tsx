import { type ReactNode, useEffect } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useLifecycleState } from "../../hooks/useDevice";
import {
  useAppSwitcherProtection,
  useHasPasscode,
  useIsLocked,
  useUnlockApp,
} from "../../hooks/usePasscode";
import { NightScene } from "../ui/NightScene";
import { ScreenOverlay } from "../ui/ScreenOverlay";
import { PasscodeVerification } from "./PasscodeVerification";

interface PasscodeGateProps {
  /** They stay mounted while the app is locked, so unlocking returns to the same screen. */
  children: ReactNode;
}

export function PasscodeGate({ children }: PasscodeGateProps): ReactNode {
  const hasPasscode = useHasPasscode();
  const isLocked = useIsLocked();
  // On return, the system draws the previous frame before JavaScript can lock the app.
  const isCovered = useLifecycleState() !== "active" && hasPasscode;
  useAppSwitcherProtection(hasPasscode);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.lockedContent]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && (
        <View accessible aria-label="Stillmere is hidden" style={StyleSheet.absoluteFill}>
          <NightScene artwork="welcome" />
        </View>
      )}
    </>
  );
}

function LockScreen(): ReactNode {
  const unlockApp = useUnlockApp();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ScreenOverlay onBack={ignoreBackAction}>
      <PasscodeVerification hint="Stillmere is locked" onVerified={unlockApp} />
    </ScreenOverlay>
  );
}

/** Android's default back action would pop the hidden navigator. */
function ignoreBackAction(): void {}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On Android, a hardware keyboard can focus a transparent view. On iOS, `display: "none"`
  // discards the native views and their scroll positions.
  lockedContent:
    Platform.OS === "ios" ? { opacity: 0, pointerEvents: "none" } : { display: "none" },
});
