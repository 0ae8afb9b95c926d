import { deleteFavorite, insertFavorite } from "../../db/favorites";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

export interface FavoriteChange {
  meditationId: string;
  isFavorite: boolean;
}

export function setFavorite(
  account: Account,
  { meditationId, isFavorite }: FavoriteChange,
): void {
  if (isFavorite) insertFavorite(account.db, meditationId, getCurrentTimestamp());
  else deleteFavorite(account.db, meditationId);
  invalidateTables(account, ["favorites"]);
}
