import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingMeditation } from "../../components/player/MissingMeditation";
import { Player } from "../../components/player/Player";
import { DarkScheme } from "../../components/ui/DarkScheme";
import { useMeditation } from "../../hooks/useCatalogue";

export default function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meditation = useMeditation(id);
  return (
    <DarkScheme>
      {meditation ? <Player meditation={meditation} /> : <MissingMeditation />}
    </DarkScheme>
  );
}
