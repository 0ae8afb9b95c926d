import {
  pausePlayback,
  resumePlayback,
  setSleepTimer,
  skipPlayback,
} from "../../../services/meditate/playbackControls";
import { startPlayback } from "../../../services/meditate/startPlayback";
import { phone } from "../../support/fixtures";
import { createAccountWithCatalogue } from "../../support/meditations";
import { MEDITATIONS } from "../../support/server/mediaRoutes";

const TIMER_SEC = 15 * 60;

describe("a 15-minute sleep timer, with JavaScript timers frozen", () => {
  let account;
  let player;

  function countSecondsUntilSilence() {
    let elapsedSec = 0;
    for (; player.state.isPlaying && elapsedSec < 2 * TIMER_SEC; elapsedSec++) {
      player.advanceSeconds(1);
    }
    return elapsedSec;
  }

  beforeEach(async () => {
    account = await createAccountWithCatalogue();
    player = phone.audioOutput;
    await startPlayback(account, MEDITATIONS.rainOnTheLake);
    setSleepTimer(account, 15);
  });

  it("stops the audio at its deadline", () => {
    expect(countSecondsUntilSilence()).toBe(TIMER_SEC);
  });

  it.each([
    [1, 20],
    [0.25, 10],
    [0.01, 2],
  ])("has faded to volume %d with %i s remaining", (expectedVolume, remainingSec) => {
    player.advanceSeconds(TIMER_SEC - remainingSec);

    expect(player.state.volume).toBeCloseTo(expectedVolume);
  });

  it("moves its deadline by the length of a pause", () => {
    player.advanceSeconds(100);

    pausePlayback(account);
    player.advanceSeconds(3600);
    resumePlayback(account);

    expect(countSecondsUntilSilence()).toBe(TIMER_SEC - 100);
  });

  it("keeps its deadline after a skip", async () => {
    player.advanceSeconds(110);

    await skipPlayback(account, 15);

    expect(countSecondsUntilSilence()).toBe(TIMER_SEC - 110);
  });

  it.each([-3600, 3600])(
    "keeps its deadline when the clock moves by %i s",
    (offsetSec) => {
      jest.setSystemTime(Date.now() + offsetSec * 1000);

      expect(countSecondsUntilSilence()).toBe(TIMER_SEC);
    },
  );

  it("stops the audio even though the play cannot be saved", () => {
    phone.databaseStorage.setReadOnly(true);

    expect(countSecondsUntilSilence()).toBe(TIMER_SEC);
  });

  it("restores the volume when it is turned off during the fade", () => {
    player.advanceSeconds(TIMER_SEC - 5);

    setSleepTimer(account, null);
    player.advanceSeconds(60);

    expect(player.state).toMatchObject({ isPlaying: true, volume: 1 });
  });

  it("does not carry over to the next meditation", async () => {
    player.advanceSeconds(TIMER_SEC - 5);

    await startPlayback(account, MEDITATIONS.firstLight);
    player.advanceSeconds(60);

    expect(player.state).toMatchObject({
      isPlaying: true,
      volume: 1,
      track: { isLooping: false },
    });
  });
});
