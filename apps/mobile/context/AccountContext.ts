import { createContext, use } from "react";
import type { Account } from "../services/runtime";

export const AccountContext = createContext<Account | null>(null);

export function useOptionalAccount(): Account | null {
  return use(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error("useAccount requires a signed-in account");
  return account;
}
