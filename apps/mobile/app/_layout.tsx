import { PortalHost, PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PasscodeGate } from "../components/passcode/PasscodeGate";
import { AppCrashScreen, RouteCrashScreen } from "../components/shell/CrashScreen";
import { RootStack } from "../components/shell/RootStack";
import { StartupFailureScreen } from "../components/shell/StartupFailureScreen";
import { StartupGate } from "../components/shell/StartupGate";
import { Toast } from "../components/shell/Toast";
import { SupportLayer } from "../components/support/SupportLayer";
import { SHEET_HOST_NAME } from "../components/ui/Sheet";
import { useOptionalAccount } from "../context/AccountContext";
import { useSessionStatus } from "../hooks/useSession";

export const ErrorBoundary = AppCrashScreen;
export const unstable_settings = { screenErrorBoundary: RouteCrashScreen };

export default function RootLayout(): ReactNode {
  // The key discards every screen and sheet when the account changes.
  const accountKey = useOptionalAccount()?.userId;
  const hasStartupFailed = useSessionStatus() === "failed";
  return (
    <SafeAreaProvider>
      <StartupGate>
        <PortalProvider key={accountKey} shouldAddRootHost={false}>
          <SupportLayer>
            <PasscodeGate>
              {hasStartupFailed ? <StartupFailureScreen /> : <RootStack />}
              <PortalHost name={SHEET_HOST_NAME} />
            </PasscodeGate>
          </SupportLayer>
        </PortalProvider>
        <Toast />
      </StartupGate>
    </SafeAreaProvider>
  );
}
