import { listFavoriteIds } from "../db/favorites";
import { type FavoriteChange, setFavorite } from "../services/meditate/favorites";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useFavoriteIds(): string[] {
  const { data = [] } = useDatabaseQuery({
    queryKey: ["favorites"],
    tables: ["favorites"],
    read: listFavoriteIds,
  });
  return data;
}

export function useSetFavorite(): Mutation<FavoriteChange> {
  return useAccountMutation(setFavorite);
}
