import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isLooping } from "../../domain/meditate/meditation";
import { isTrackLoaded, type Playback } from "../../domain/meditate/playback";
import { useDownloadFraction } from "../../hooks/useDownloads";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { CaptionsSwitch } from "./Captions";
import { Scrubber } from "./Scrubber";
import { SleepTimerPicker } from "./SleepTimerPicker";
import { TransportControls } from "./TransportControls";

interface PlayerControlsProps {
  meditation: Meditation;
  /** Null until `meditation` is started. */
  playback: Playback | null;
}

export function PlayerControls({ meditation, playback }: PlayerControlsProps): ReactNode {
  const fraction = useDownloadFraction(meditation.id);
  const isLoaded = isTrackLoaded(playback?.phase);
  return (
    <>
      {fraction !== null && !isLoaded ? (
        <View style={styles.download}>
          <ProgressBar label="Downloading" fraction={fraction} />
          <AppText variant="caption" color="textMuted">
            {`Downloading · ${Math.round(fraction * 100)}%`}
          </AppText>
        </View>
      ) : (
        <Scrubber
          positionSec={playback?.positionSec ?? 0}
          durationSec={playback?.durationSec ?? meditation.durationSec}
          isLooping={isLooping(meditation)}
          isDisabled={!isLoaded}
        />
      )}
      <TransportControls meditation={meditation} />
      {meditation.syntheticVoice && (
        <AppText variant="caption" color="textMuted" align="center">
          Narrated by a synthetic voice
        </AppText>
      )}
      {meditation.captionsPath ? <CaptionsSwitch /> : null}
      {isLooping(meditation) && (
        <SleepTimerPicker timer={playback?.sleepTimer ?? null} isDisabled={!playback} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Matches the scrubber's height, so that nothing moves when the download ends.
  download: { gap: 9, paddingTop: 19 },
});
