import { PortalHost, PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PasscodeGate } from "../components/passcode/PasscodeGate";
import { RootStack } from "../components/shell/RootStack";
import { StartupGate } from "../components/shell/StartupGate";
import { Toast } from "../components/shell/Toast";
import { SupportLayer } from "../components/support/SupportLayer";
import { SHEET_HOST_NAME } from "../components/ui/Sheet";
import { useOptionalAccount } from "../context/AccountContext";

export { CrashScreen as ErrorBoundary } from "../components/shell/CrashScreen";

export default function RootLayout(): ReactNode {
  // The key discards every screen and sheet when the account changes.
  const accountKey = useOptionalAccount()?.userId;
  return (
    <SafeAreaProvider>
      <StartupGate>
        <PortalProvider key={accountKey} shouldAddRootHost={false}>
          <SupportLayer>
            <PasscodeGate>
              <RootStack />
              <PortalHost name={SHEET_HOST_NAME} />
            </PasscodeGate>
          </SupportLayer>
        </PortalProvider>
        <Toast />
      </StartupGate>
    </SafeAreaProvider>
  );
}
