import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "../context/AccountContext";
import type { Account } from "../services/runtime";

export type Mutation<Input = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Input
>;

/** Wraps a service function. A failure shows a toast, unless `showsErrorInline` is set. */
export function useAccountMutation<Input = void, Result = void>(
  service: (account: Account, input: Input) => Result | Promise<Result>,
  meta?: { showsErrorInline: boolean },
): Mutation<Input, Result> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (input: Input) => service(account, input),
    meta,
  });
}
