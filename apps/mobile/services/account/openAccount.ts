import { failPendingInterpretations } from "../../db/interpretations";
import { failMessagesInFlight } from "../../db/messages";
import { prepareDatabase } from "../../db/prepareDatabase";
import type { Credentials } from "../../domain/credentials";
import { createAccountApi } from "../../lib/accountApi";
import { createSettings } from "../../lib/settings";
import { createAccountStores } from "../../store/accountStores";
import { createAuthorizer, startTokenRefresh } from "../auth/accessToken";
import { startEntitlementChecks } from "../billing/entitlement";
import { runBestEffort } from "../errorReporting";
import { startMediaServices } from "../meditate/startup";
import { startPasscodeLock } from "../passcode/passcodeLock";
import { loadProfile } from "../profile/profile";
import { createQueryClient } from "../queryClient";
import type { Account, AppRuntime } from "../runtime";
import { openAccountDatabase } from "./accountDatabase";

/** Opens the account's data on this phone and starts its services. It needs no network. */
export async function openAccount(
  runtime: AppRuntime,
  credentials: Credentials,
): Promise<Account> {
  const account = await connectAccount(runtime, credentials);
  try {
    await prepareDatabase(account.db);
    await startAccountServices(account);
    return account;
  } catch (error) {
    await account.close();
    throw error;
  }
}

async function connectAccount(
  runtime: AppRuntime,
  credentials: Credentials,
): Promise<Account> {
  const { http, settingsStorage } = runtime.dependencies;
  const { userId, email } = credentials;

  const settings = createSettings(settingsStorage, userId);
  await settings.load();
  const connection = await openAccountDatabase(runtime, userId, settings);
  const stores = createAccountStores(credentials);
  const queryClient = createQueryClient(runtime);
  const lifetime = new AbortController();

  return {
    runtime,
    userId,
    email,
    api: createAccountApi(http, createAuthorizer(stores.auth), lifetime.signal),
    db: connection.db,
    settings,
    stores,
    queryClient,
    signal: lifetime.signal,
    async close() {
      lifetime.abort();
      queryClient.clear();
      await connection.close();
    },
  };
}

async function startAccountServices(account: Account): Promise<void> {
  account.runtime.dependencies.searchIndex.prepare(account.db);
  loadProfile(account);
  failInterruptedRequests(account);
  await startPasscodeLock(account);
  await startMediaServices(account);
  startEntitlementChecks(account);
  startTokenRefresh(account);
}

/** A request does not outlive its session. On a full disk, the account still opens. */
function failInterruptedRequests({ db, runtime }: Account): void {
  runBestEffort(runtime, () => {
    failMessagesInFlight(db);
    failPendingInterpretations(db);
  });
}
