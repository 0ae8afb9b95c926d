import { findProfile, upsertProfile } from "../../db/profiles";
import {
  type Profile,
  type ProfilePreferences,
  profileSchema,
} from "../../domain/profile/profile";
import { getCurrentTimestamp } from "../../domain/timestamp";
import type { Account } from "../runtime";

export function loadProfile(account: Account): void {
  account.stores.profile.setState({ profile: findProfile(account.db) });
}

export function getProfile(account: Account): Profile {
  const { profile } = account.stores.profile.getState();
  if (!profile)
    throw new Error("getProfile requires an account that finished onboarding");
  return profile;
}

/** Creates the profile. The caller has shown the not-medical notice and the user accepted it. */
export function createProfile(account: Account, preferences: ProfilePreferences): void {
  const now = getCurrentTimestamp();
  saveProfile(account, {
    ...preferences,
    id: account.userId,
    email: account.email,
    disclaimerAcceptedAt: now,
    createdAt: now,
    updatedAt: now,
  });
}

export function updatePreferences(
  account: Account,
  changes: Partial<ProfilePreferences>,
): void {
  saveProfile(account, {
    ...getProfile(account),
    ...changes,
    updatedAt: getCurrentTimestamp(),
  });
}

function saveProfile(account: Account, profile: Profile): void {
  upsertProfile(account.db, profileSchema.parse(profile));
  loadProfile(account);
}
