import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AccountContext } from "../../context/AccountContext";
import { RuntimeContext } from "../../context/RuntimeContext";
import { useSession } from "../../hooks/useSession";
import type { AppRuntime } from "../../services/runtime";
import { PaletteProvider } from "./PaletteProvider";

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <SessionProvider>
        <PaletteProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </PaletteProvider>
      </SessionProvider>
    </RuntimeContext>
  );
}

function SessionProvider({ children }: Pick<AppProvidersProps, "children">): ReactNode {
  const { account, queryClient } = useSession();
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
