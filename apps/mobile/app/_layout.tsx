import { PortalHost, PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PasscodeGate } from "../components/passcode/PasscodeGate";
import { RootStack } from "../components/shell/RootStack";
import { StartupGate } from "../components/shell/StartupGate";
import { Toast } from "../components/shell/Toast";
import { SupportSheet } from "../components/support/SupportSheet";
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
          <PasscodeGate>
            <RootStack />
            <PortalHost name={SHEET_HOST_NAME} />
          </PasscodeGate>
          <SupportSheet />
        </PortalProvider>
        <Toast />
      </StartupGate>
    </SafeAreaProvider>
  );
}
