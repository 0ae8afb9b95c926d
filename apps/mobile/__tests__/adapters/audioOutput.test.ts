import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createDeviceAudioOutput } from "../../adapters/audioOutput";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const LOOP = {
  uri: "file:///rain.m4a",
  title: "Rain",
  artworkUri: "file:///rain.webp",
  isLooping: true,
};
const GUIDED = { uri: "file:///light.m4a", title: "Light", isLooping: false };

let listeners;
let player;
let output;

function emitEvent(event) {
  listeners.forEach((listener) =>
    listener({ didJustFinish: false, error: null, ...event }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  listeners = new Set();
  player = {
    paused: true,
    currentStatus: { currentTime: 2, duration: 300, playing: false, isLoaded: true },
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  createAudioPlayer.mockReturnValue(player);
  output = createDeviceAudioOutput();
});

it("requests exclusive background audio that ignores the silent switch", async () => {
  await output.configureSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMixPersistent",
  });
});

it("creates no player until a track is loaded", () => {
  output.unloadTrack();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it("reuses one player", () => {
  output.loadTrack(LOOP, jest.fn());
  output.loadTrack(GUIDED, jest.fn());

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

it.each([
  ["reports its status twice a second", { updateInterval: 500 }],
  ["does not hand the file to an AirPlay receiver", { allowsExternalPlayback: false }],
  ["keeps the audio session active between tracks", { keepAudioSessionActive: true }],
])("creates a player that %s", (_behavior, expectedOptions) => {
  output.loadTrack(LOOP, jest.fn());

  expect(createAudioPlayer.mock.lastCall).toMatchObject([null, expectedOptions]);
});

it("shows the track on the lock screen with 15-second skips", () => {
  output.loadTrack(LOOP, jest.fn());

  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: "Rain", artist: "Stillmere", artworkUrl: "file:///rain.webp" },
    {
      showSeekForward: true,
      showSeekBackward: true,
      seekForwardIntervalSeconds: 15,
      seekBackwardIntervalSeconds: 15,
    },
  );
});

it("resets volume and looping between tracks", () => {
  output.loadTrack(LOOP, jest.fn());
  output.setVolume(0.1);

  output.loadTrack(GUIDED, jest.fn());

  expect(player).toMatchObject({ volume: 1, loop: false });
});

it("reports the current track's position with a late event of the previous one", () => {
  const onStatus = jest.fn();
  output.loadTrack(GUIDED, onStatus);

  emitEvent({ currentTime: 180, duration: 180, didJustFinish: true });

  expect(onStatus.mock.lastCall).toMatchObject([{ positionSec: 2, durationSec: 300 }]);
});

it("reports a started player that waits for data as playing", () => {
  const onStatus = jest.fn();
  output.loadTrack(GUIDED, onStatus);
  player.paused = false;

  emitEvent({ playing: false });

  expect(onStatus.mock.lastCall).toMatchObject([{ isPlaying: true }]);
});

it("reports no status while the track is loading", () => {
  const onStatus = jest.fn();
  output.loadTrack(GUIDED, onStatus);
  player.currentStatus.isLoaded = false;

  emitEvent({ playing: false });

  expect(onStatus).not.toHaveBeenCalled();
});

it("reports a track that fails to load", () => {
  const onStatus = jest.fn();
  output.loadTrack(GUIDED, onStatus);
  player.currentStatus.isLoaded = false;

  emitEvent({ error: "Source error" });

  expect(onStatus.mock.lastCall).toMatchObject([{ hasFailed: true }]);
});

it("seeks without tolerance", async () => {
  await output.seekTo(42);

  expect(player.seekTo).toHaveBeenCalledWith(42, 0, 0);
});

it("releases the source, the lock screen and the listener when it unloads", () => {
  output.loadTrack(LOOP, jest.fn());

  output.unloadTrack();

  expect(player.pause).toHaveBeenCalled();
  expect(player.replace).toHaveBeenLastCalledWith(null);
  expect(player.clearLockScreenControls).toHaveBeenCalled();
  expect(listeners.size).toBe(0);
});
