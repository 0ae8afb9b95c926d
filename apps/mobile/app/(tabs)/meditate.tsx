import type { MeditationCategory } from "@stillmere/shared/schemas";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { CategoryChips } from "../../components/meditate/CategoryChips";
import { MeditationLibrary } from "../../components/meditate/MeditationLibrary";
import { TabHeader } from "../../components/shell/TabHeader";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { useCatalogue } from "../../hooks/useCatalogue";
import { useFavoriteIds } from "../../hooks/useFavorites";

export default function MeditateScreen(): ReactNode {
  const router = useRouter();
  const [category, setCategory] = useState<MeditationCategory | null>(null);
  const [showsOnlyFavorites, setShowsOnlyFavorites] = useState(false);
  const hasCatalogueFailed = useCatalogue().status === "error";
  const hasFavorites = useFavoriteIds().length > 0;
  const canFilter = !hasCatalogueFailed && (hasFavorites || !showsOnlyFavorites);

  function handleClearFilters(): void {
    setCategory(null);
    setShowsOnlyFavorites(false);
  }

  return (
    <Screen>
      <TabHeader
        title="Meditate"
        subtitle={showsOnlyFavorites ? "Your favourites" : "Sessions and soundscapes"}
        actions={
          <>
            <IconButton
              icon={showsOnlyFavorites ? "heart" : "heart-outline"}
              label={showsOnlyFavorites ? "Show everything" : "Show favourites"}
              variant={showsOnlyFavorites ? "primary" : "surface"}
              onPress={() => setShowsOnlyFavorites(!showsOnlyFavorites)}
            />
            <IconButton
              icon="leaf-outline"
              label="Breathe"
              onPress={() => router.navigate("/breathe")}
            />
          </>
        }
      />
      {canFilter && <CategoryChips selectedCategory={category} onSelect={setCategory} />}
      <MeditationLibrary
        category={category}
        showsOnlyFavorites={showsOnlyFavorites}
        onClearFilters={handleClearFilters}
      />
    </Screen>
  );
}
