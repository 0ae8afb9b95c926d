import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { type PlayerStatus, SKIP_INTERVAL_SEC } from "../domain/meditate/playback";

interface AudioTrack {
  uri: string;
  title: string;
  artworkUri: string | undefined;
  isLooping: boolean;
}

/** The phone's one player. The system pauses it for a call and resumes it afterwards. */
export interface AudioOutput {
  configureSession(): Promise<void>;
  /** Loads `track` paused and at full volume. Android requires the app in the foreground. */
  loadTrack(track: AudioTrack, onStatus: (status: PlayerStatus) => void): void;
  /** Stops the audio and its status events, and clears the lock screen. */
  unloadTrack(): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setVolume(volume: number): void;
}

const PLAYER_OPTIONS = {
  updateInterval: 500,
  // External playback hands the file to an AirPlay receiver, which does not loop it.
  allowsExternalPlayback: false,
  // Otherwise iOS deactivates the session 100 ms after a pause, even if the next track is loading.
  keepAudioSessionActive: true,
};

const LOCK_SCREEN_OPTIONS = {
  showSeekForward: true,
  showSeekBackward: true,
  seekForwardIntervalSeconds: SKIP_INTERVAL_SEC,
  seekBackwardIntervalSeconds: SKIP_INTERVAL_SEC,
};

export function createDeviceAudioOutput(): AudioOutput {
  let sharedPlayer: AudioPlayer | null = null;
  let subscription: { remove(): void } | null = null;

  function getPlayer(): AudioPlayer {
    sharedPlayer ??= createAudioPlayer(null, PLAYER_OPTIONS);
    return sharedPlayer;
  }

  function unloadTrack(): void {
    if (!subscription) return;
    subscription.remove();
    subscription = null;
    const player = getPlayer();
    player.pause();
    player.clearLockScreenControls();
    player.replace(null);
  }

  return {
    configureSession: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // With "doNotMix", another app's music would resume when the sleep timer ends.
        interruptionMode: "doNotMixPersistent",
      }),
    loadTrack({ uri, title, artworkUri, isLooping }, onStatus) {
      unloadTrack();
      const player = getPlayer();
      player.replace({ uri });
      player.loop = isLooping;
      player.volume = 1;
      subscription = player.addListener("playbackStatusUpdate", (event) => {
        // An event does not name its track and may have been queued for the previous one.
        const { currentTime, duration, playing, isLoaded } = player.currentStatus;
        // Android reports a started player as paused until its track has loaded.
        if (!isLoaded && !event.error) return;
        onStatus({
          positionSec: currentTime,
          durationSec: duration,
          // On iOS, `playing` is false while a started player waits for data.
          isPlaying: playing || !player.paused,
          didJustFinish: event.didJustFinish,
          hasFailed: Boolean(event.error),
        });
      });
      const metadata = { title, artist: "Stillmere", artworkUrl: artworkUri };
      player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    },
    unloadTrack,
    play: () => getPlayer().play(),
    pause: () => getPlayer().pause(),
    // The tolerances default to infinity on iOS.
    seekTo: (positionSec) => getPlayer().seekTo(positionSec, 0, 0),
    setVolume(volume) {
      getPlayer().volume = volume;
    },
  };
}
