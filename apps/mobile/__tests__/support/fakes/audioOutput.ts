import { MEDITATIONS } from "../server/mediaRoutes";

const STATUS_INTERVAL_SEC = 0.5;

/** A native player: it keeps its own position and reports it without JavaScript timers. */
export function createFakeAudioOutput({ onKill }) {
  const state = { track: null, isPlaying: false, positionSec: 0, volume: 1 };
  let durationSec = 0;
  let onStatus = null;
  let isInCall = false;
  let resumesAfterCall = false;

  function emitStatus(overrides = {}) {
    const { positionSec, isPlaying } = state;
    const flags = { didJustFinish: false, hasFailed: false };
    onStatus?.({ positionSec, durationSec, isPlaying, ...flags, ...overrides });
  }

  function setPlaying(isPlaying) {
    state.isPlaying = isPlaying && state.track !== null && !isInCall;
    emitStatus();
  }

  function unloadTrack() {
    onStatus = null;
    resumesAfterCall = false;
    Object.assign(state, { track: null, isPlaying: false, positionSec: 0 });
  }

  function advancePosition() {
    const positionSec = state.positionSec + STATUS_INTERVAL_SEC;
    const didJustFinish = !state.track.isLooping && positionSec >= durationSec;
    state.positionSec = didJustFinish ? durationSec : positionSec % durationSec;
    state.isPlaying = !didJustFinish;
    emitStatus({ didJustFinish });
  }

  onKill(unloadTrack);

  return {
    configureSession: jest.fn().mockResolvedValue(undefined),
    loadTrack(track, listener) {
      Object.assign(state, { track, isPlaying: false, positionSec: 0, volume: 1 });
      ({ durationSec } = Object.values(MEDITATIONS).find(
        ({ title }) => title === track.title,
      ));
      onStatus = listener;
    },
    unloadTrack,
    play: () => setPlaying(true),
    pause() {
      resumesAfterCall = false;
      setPlaying(false);
    },
    async seekTo(positionSec) {
      state.positionSec = positionSec;
      emitStatus();
    },
    setVolume: (volume) => void (state.volume = volume),

    state,
    emitStatus,
    /** Moves the clock and the audio forward, and runs no JavaScript timer. */
    advanceSeconds(totalSec) {
      for (let elapsedSec = 0; elapsedSec < totalSec; elapsedSec += STATUS_INTERVAL_SEC) {
        jest.setSystemTime(Date.now() + STATUS_INTERVAL_SEC * 1000);
        if (state.isPlaying) advancePosition();
      }
    },
    startCall() {
      isInCall = true;
      resumesAfterCall = state.isPlaying;
      setPlaying(false);
    },
    endCall() {
      isInCall = false;
      if (resumesAfterCall) setPlaying(true);
    },
  };
}
