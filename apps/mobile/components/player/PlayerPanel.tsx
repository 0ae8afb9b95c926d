import type { Meditation } from "@stillmere/shared/schemas";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { isInProgress } from "../../domain/meditate/playback";
import { formatCount } from "../../domain/text";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useAvailability } from "../../hooks/useCatalogue";
import { usePlanStatus } from "../../hooks/useEntitlement";
import { useOpenPaywall } from "../../hooks/usePaywall";
import { usePlayback, usePlaybackControls } from "../../hooks/usePlayback";
import { useIsTokenRejected } from "../../hooks/useSession";
import { Button } from "../ui/Button";
import { PlayerControls } from "./PlayerControls";
import { PlayerNotice } from "./PlayerNotice";

interface PlayerPanelProps {
  meditation: Meditation;
}

function describeListenedTime(listenedSec: number): string {
  const minutes = Math.round(listenedSec / 60);
  return minutes === 0
    ? "Stay a moment, if you like."
    : `You gave yourself ${formatCount(minutes, "minute")}.`;
}

/** The controls, or the reason that there is nothing to control. */
export function PlayerPanel({ meditation }: PlayerPanelProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const openPaywall = useOpenPaywall();
  const controls = usePlaybackControls();
  const availability = useAvailability(meditation);
  const isPlanUnconfirmed = usePlanStatus() === "unconfirmed";
  const isTokenRejected = useIsTokenRejected();
  const currentPlayback = usePlayback();
  const playback =
    currentPlayback?.meditation.id === meditation.id ? currentPlayback : null;
  const handlePlay = (): void => controls.play(meditation);

  function handleSignIn(): void {
    // Clears the failure, so that the user returns to the controls.
    controls.stop();
    router.navigate("/reauthenticate");
  }

  if (isInProgress(playback?.phase) || (!playback && availability === "playable")) {
    return <PlayerControls meditation={meditation} playback={playback} />;
  }
  if (playback?.phase === "finished") {
    return (
      <PlayerNotice
        icon="checkmark"
        title="Session complete"
        message={describeListenedTime(playback.listenedSec)}
      >
        <Button label="Done" variant="moonlight" onPress={goBack} />
        {availability === "playable" && (
          <Button label="Play again" variant="translucent" onPress={handlePlay} />
        )}
      </PlayerNotice>
    );
  }
  if (availability === "locked") {
    return (
      <PlayerNotice
        icon="lock-closed"
        title="Part of Stillmere Unlimited"
        message={
          isPlanUnconfirmed
            ? "Connect to confirm your subscription"
            : "A subscription opens every session and soundscape."
        }
      >
        <Button
          label="Unlock"
          variant="moonlight"
          onPress={() => openPaywall(handlePlay)}
        />
      </PlayerNotice>
    );
  }
  if (availability === "offline") {
    return (
      <PlayerNotice
        icon="cloud-offline"
        title="Connect to play"
        message="This session isn't on your phone yet."
      >
        <Button
          label="See downloads"
          variant="translucent"
          onPress={() => router.replace("/downloads")}
        />
      </PlayerNotice>
    );
  }
  return (
    <PlayerNotice
      isAnnounced
      icon="alert-circle"
      title="This didn't play"
      message={
        playback?.errorMessage ?? "If it happens again, remove the download first."
      }
    >
      {isTokenRejected ? (
        <Button label="Sign in" variant="moonlight" onPress={handleSignIn} />
      ) : (
        <Button label="Try again" variant="moonlight" onPress={handlePlay} />
      )}
    </PlayerNotice>
  );
}
