import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import type { Profile, ProfilePreferences } from "../domain/profile/profile";
import { hasArchivedDatabaseSetting } from "../services/account/accountDatabase";
import {
  createProfile,
  getProfile,
  updatePreferences,
} from "../services/profile/profile";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useOptionalAccountState } from "./useSession";
import { useSetting } from "./useSetting";

export function useProfile(): Profile {
  const account = useAccount();
  return useStore(account.stores.profile, () => getProfile(account));
}

export function useHasProfile(): boolean {
  const profile = useOptionalAccountState(
    ({ stores }) => stores.profile,
    (state) => state.profile,
  );
  return profile !== null;
}

export function useHasArchivedDatabase(): boolean {
  const [hasArchivedDatabase] = useSetting(hasArchivedDatabaseSetting);
  return hasArchivedDatabase;
}

export function useCreateProfile(): Mutation<ProfilePreferences> {
  return useAccountMutation(createProfile);
}

export function useUpdatePreferences(): Mutation<Partial<ProfilePreferences>> {
  return useAccountMutation(updatePreferences);
}
