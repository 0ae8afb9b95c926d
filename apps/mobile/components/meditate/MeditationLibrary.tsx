import type { MeditationCategory } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { sortForLibrary } from "../../domain/meditate/meditation";
import { useCatalogue, usePlaybackConditions } from "../../hooks/useCatalogue";
import { useFavoriteIds } from "../../hooks/useFavorites";
import { TabScrollView } from "../shell/TabScrollView";
import { EmptyState } from "../ui/EmptyState";
import { CatalogueErrorState } from "./CatalogueErrorState";
import { MeditationGrid, MeditationGridSkeleton } from "./MeditationGrid";

const NO_FAVORITES = {
  title: "No favourites here yet",
  message: "Open a session and tap its heart.",
};

const NO_MEDITATIONS = {
  title: "Nothing here yet",
  message: "New sessions appear as soon as they're published.",
};

interface MeditationLibraryProps {
  category: MeditationCategory | null;
  showsOnlyFavorites: boolean;
  onClearFilters: () => void;
}

export function MeditationLibrary({
  category,
  showsOnlyFavorites,
  onClearFilters,
}: MeditationLibraryProps): ReactNode {
  const catalogue = useCatalogue();
  const favoriteIds = useFavoriteIds();
  const meditations = sortForLibrary(catalogue.meditations, usePlaybackConditions())
    .filter((meditation) => !category || meditation.category === category)
    .filter(({ id }) => !showsOnlyFavorites || favoriteIds.includes(id));

  if (catalogue.status === "pending") return <MeditationGridSkeleton />;
  if (meditations.length > 0) {
    // The key returns the list to its top when a filter changes.
    const filterKey = `${category}.${showsOnlyFavorites}`;
    return (
      <MeditationGrid
        key={filterKey}
        meditations={meditations}
        favoriteIds={favoriteIds}
      />
    );
  }
  return (
    <TabScrollView>
      {catalogue.status === "error" ? (
        <CatalogueErrorState />
      ) : (
        <EmptyState
          artwork="lotus"
          {...(showsOnlyFavorites ? NO_FAVORITES : NO_MEDITATIONS)}
          action={{
            label: "Show all sessions",
            variant: "soft",
            onPress: onClearFilters,
          }}
        />
      )}
    </TabScrollView>
  );
}
