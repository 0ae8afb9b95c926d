import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatLength } from "../../domain/meditate/meditation";
import { useAvailability, useMeditation } from "../../hooks/useCatalogue";
import { useOpenMeditation } from "../../hooks/usePlayback";
import { ActionCard } from "./ActionCard";

// An offer stays in its conversation, so it can outlast the plan or the connection.
const PRESENTATIONS = {
  playable: { icon: "play", note: "Now or later" },
  locked: { icon: "lock-closed", note: "Locked" },
  offline: { icon: "cloud-offline", note: "Connect to play" },
} as const;

interface MeditationOfferProps {
  meditationId: string;
}

/** Shows nothing for a meditation that has left the catalogue. */
export function MeditationOffer({ meditationId }: MeditationOfferProps): ReactNode {
  const meditation = useMeditation(meditationId);
  return meditation ? <OfferCard meditation={meditation} /> : null;
}

interface OfferCardProps {
  meditation: Meditation;
}

function OfferCard({ meditation }: OfferCardProps): ReactNode {
  const { icon, note } = PRESENTATIONS[useAvailability(meditation)];
  const openMeditation = useOpenMeditation(meditation);
  return (
    <ActionCard
      overline="If it would help"
      title={meditation.title}
      details={[formatLength(meditation), note]}
      icon={icon}
      onPress={openMeditation}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch" },
});
