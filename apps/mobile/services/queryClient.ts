import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import type { TableName } from "../db/tables";
import { describeError } from "../domain/requestError";
import { reportError } from "./errorReporting";
import { showToast } from "./overlays";
import type { Account, AppRuntime } from "./runtime";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tables: TableName[] };
    mutationMeta: { showsErrorInline: boolean };
  }
}

/** A failed mutation shows a toast, unless it sets `meta.showsErrorInline`. */
export function createQueryClient(runtime: AppRuntime): QueryClient {
  return new QueryClient({
    // Most queries read the local database, so none of them waits for a connection.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({ onError: (error) => reportError(runtime, error) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        reportError(runtime, error);
        if (!mutation.meta?.showsErrorInline) showToast(runtime, describeError(error));
      },
    }),
  });
}

/** Refetches every query whose `meta.tables` names one of `changedTables`. */
export function invalidateTables(account: Account, changedTables: TableName[]): void {
  if (account.signal.aborted) return;
  void account.queryClient.invalidateQueries({
    predicate: (query) =>
      changedTables.some((table) => query.meta?.tables.includes(table)),
  });
}
