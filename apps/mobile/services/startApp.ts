import { finishPendingDeletion } from "./account/accountDeletion";
import { openAccount } from "./account/openAccount";
import { loadCredentials } from "./auth/credentialStorage";
import { removeTemporaryExports } from "./backup/temporaryExports";
import { reportError } from "./errorReporting";
import type { AppRuntime } from "./runtime";

/** Restores the previous session. After a failure it changes no data and can be called again. */
export async function startApp(runtime: AppRuntime): Promise<void> {
  try {
    await runtime.deviceSettings.load();
    removeTemporaryExports(runtime);
    await finishPendingDeletion(runtime);
    const credentials = await loadCredentials(runtime);
    const account = credentials && (await openAccount(runtime, credentials));
    runtime.stores.session.setState({ status: "ready", account });
  } catch (error) {
    reportError(runtime, error);
    runtime.stores.session.setState({ status: "failed", account: null });
  }
}
