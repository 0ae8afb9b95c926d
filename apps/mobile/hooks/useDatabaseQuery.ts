import {
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../context/AccountContext";
import type { Database } from "../db/database";
import type { TableName } from "../db/tables";

const PAGE_SIZE = 30;

interface DatabaseQuery<Data> {
  queryKey: QueryKey;
  /** The query runs again when a service passes one of these to `invalidateTables`. */
  tables: TableName[];
  read: (db: Database) => Data;
}

type CacheOptions<Data> = Pick<UseQueryOptions<Data>, "gcTime" | "placeholderData">;

export function useDatabaseQuery<Data>({
  tables,
  read,
  ...options
}: DatabaseQuery<Data> & CacheOptions<Data>): UseQueryResult<Data> {
  const { db } = useAccount();
  return useQuery({ ...options, meta: { tables }, queryFn: () => read(db) });
}

interface PagedDatabaseQuery<Row> extends Omit<DatabaseQuery<Row[]>, "read"> {
  /** Returns up to `limit` rows that follow `after`, the last row of the previous page. */
  readPage: (db: Database, page: { after: Row | null; limit: number }) => Row[];
}

export interface PagedRows<Row> {
  rows: Row[];
  status: "pending" | "error" | "success";
  loadNextPage: () => void;
  reload: () => void;
}

export function usePagedDatabaseQuery<Row>({
  queryKey,
  tables,
  readPage,
}: PagedDatabaseQuery<Row>): PagedRows<Row> {
  const { db } = useAccount();
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    meta: { tables },
    initialPageParam: { after: null as Row | null },
    queryFn: ({ pageParam }) =>
      readPage(db, { after: pageParam.after, limit: PAGE_SIZE }),
    getNextPageParam: (rows) =>
      rows.length < PAGE_SIZE ? null : { after: rows.at(-1) ?? null },
  });
  const rows = useMemo(() => data?.pages.flat() ?? [], [data]);

  return {
    rows,
    status,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    reload: () => void refetch(),
  };
}
