import { deleteAccount } from "../services/account/accountDeletion";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

export function useAccountDeletion(): Mutation {
  return useAccountMutation(deleteAccount, { showsErrorInline: true });
}
