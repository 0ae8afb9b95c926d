import { eq } from "drizzle-orm";
import type { Database } from "./database";
import { favorites } from "./schema/meditations";

export function listFavoriteIds(db: Database): string[] {
  return db
    .select({ id: favorites.id })
    .from(favorites)
    .all()
    .map(({ id }) => id);
}

export function insertFavorite(db: Database, id: string, updatedAt: string): void {
  db.insert(favorites).values({ id, updatedAt }).onConflictDoNothing().run();
}

export function deleteFavorite(db: Database, id: string): void {
  db.delete(favorites).where(eq(favorites.id, id)).run();
}
