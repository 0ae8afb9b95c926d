import { finishPendingDeletions } from "./account/accountDeletion";
import { openAccount } from "./account/openAccount";
import { loadCredentials, removeCredentials } from "./auth/credentialStorage";
import { openNewSession } from "./auth/session";
import { reportError, runBestEffort } from "./errorReporting";
import type { AppRuntime } from "./runtime";

/** Restores the previous session. After a failure it changes no data and can be called again. */
export async function startApp(runtime: AppRuntime): Promise<void> {
  try {
    await runtime.deviceSettings.load();
    runBestEffort(runtime, runtime.dependencies.documentExchange.removeTemporaryFiles);
    await finishPendingDeletions(runtime);
    const credentials = await loadCredentials(runtime);
    const account = credentials && (await openAccount(runtime, credentials));
    runtime.stores.session.setState({ status: "ready", account });
  } catch (error) {
    reportError(runtime, error);
    runtime.stores.session.setState({ status: "failed", account: null });
  }
}

export function retryStartup(runtime: AppRuntime): Promise<void> {
  const { unsavedCredentials } = runtime.stores.session.getState();
  return unsavedCredentials
    ? openNewSession(runtime, unsavedCredentials)
    : startApp(runtime);
}

/** Leaves an account that failed to open. Its database, key and settings stay. */
export async function restartSignedOut(runtime: AppRuntime): Promise<void> {
  await removeCredentials(runtime);
  runtime.stores.session.setState({ unsavedCredentials: null });
  await startApp(runtime);
}
