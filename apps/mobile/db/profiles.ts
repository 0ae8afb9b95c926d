import type { Profile } from "../domain/profile/profile";
import type { Database } from "./database";
import { profiles } from "./schema/profiles";

export function findProfile(db: Database): Profile | null {
  return db.select().from(profiles).get() ?? null;
}

export function upsertProfile(db: Database, profile: Profile): void {
  db.insert(profiles)
    .values(profile)
    .onConflictDoUpdate({ target: profiles.id, set: profile })
    .run();
}
