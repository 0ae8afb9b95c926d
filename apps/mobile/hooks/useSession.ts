import { type QueryClient, useMutation } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";
import { type StoreApi, useStore } from "zustand";
import { useAccount, useOptionalAccount } from "../context/AccountContext";
import { useRuntime } from "../context/RuntimeContext";
import { signOut } from "../services/auth/session";
import { createQueryClient } from "../services/queryClient";
import type { Account, SessionState } from "../services/runtime";
import { restartSignedOut, retryStartup } from "../services/startApp";
import { skipSubscription } from "./externalStore";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

export function useSessionStatus(): SessionState["status"] {
  return useStore(useRuntime().stores.session, (state) => state.status);
}

/** Returns the signed-in account with the query client that belongs to it. */
export function useSession(): { account: Account | null; queryClient: QueryClient } {
  const runtime = useRuntime();
  const account = useStore(runtime.stores.session, (state) => state.account);
  const queryClient = useMemo(
    () => account?.queryClient ?? createQueryClient(runtime),
    [account, runtime],
  );
  return { account, queryClient };
}

export function useRetryStartup(): Mutation {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => retryStartup(runtime) });
}

export function useRestartSignedOut(): Mutation {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => restartSignedOut(runtime) });
}

export function useIsTokenRejected(): boolean {
  return useStore(useAccount().stores.auth, (state) => state.isTokenRejected);
}

export function useSignOut(): Mutation {
  return useAccountMutation(signOut);
}

/** Reads one of the account's stores from a component that also renders while signed out. */
export function useOptionalAccountState<State, Value>(
  getStore: (account: Account) => StoreApi<State>,
  selectValue: (state: State) => Value,
): Value | null {
  const account = useOptionalAccount();
  const store = account && getStore(account);
  return useSyncExternalStore(store?.subscribe ?? skipSubscription, () =>
    store ? selectValue(store.getState()) : null,
  );
}
