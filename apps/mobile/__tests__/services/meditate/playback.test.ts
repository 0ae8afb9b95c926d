import { signOut } from "../../../services/auth/session";
import {
  pausePlayback,
  resumePlayback,
  seekPlayback,
  skipPlayback,
} from "../../../services/meditate/playbackControls";
import { getPlayback } from "../../../services/meditate/playbackState";
import { startPlayback } from "../../../services/meditate/startPlayback";
import { phone, server } from "../../support/fixtures";
import { createAccountWithCatalogue, listSessionPlays } from "../../support/meditations";
import { MEDITATIONS } from "../../support/server/mediaRoutes";
import { flushBackgroundWork } from "../../support/testAccount";

const { firstLight, driftingOff, rainOnTheLake, setAnIntention } = MEDITATIONS;

let account;
let player;

beforeEach(async () => {
  account = await createAccountWithCatalogue();
  player = phone.audioOutput;
});

describe("starting", () => {
  it("plays the local file with local artwork", async () => {
    await startPlayback(account, firstLight);

    expect(player.state.track).toMatchObject({
      uri: `file:///media/${account.userId}/first-light.v1.audio.m4a`,
      artworkUri: `file:///media/${account.userId}/first-light.v1.artwork.webp`,
    });
  });

  it("continues a paused meditation from its position", async () => {
    await startPlayback(account, firstLight);
    player.advanceSeconds(30);
    pausePlayback(account);

    await startPlayback(account, firstLight);

    expect(player.state).toMatchObject({ isPlaying: true, positionSec: 30 });
  });

  it("refuses a locked meditation", async () => {
    await startPlayback(account, setAnIntention);

    expect(getPlayback(account)).toBeNull();
  });

  it("keeps the current audio when the next meditation needs a connection", async () => {
    await startPlayback(account, firstLight);
    phone.networkMonitor.set(false);

    await startPlayback(account, driftingOff);

    expect(player.state).toMatchObject({
      isPlaying: true,
      track: { title: "First Light" },
    });
  });
});

describe("a slow download", () => {
  let finishDownload;

  beforeEach(async () => {
    const responseDelay = Promise.withResolvers();
    server.respondOnce("GET /media/file", (_request, respond) =>
      responseDelay.promise.then(respond),
    );
    const playbackStart = startPlayback(account, rainOnTheLake);
    await flushBackgroundWork();
    finishDownload = () => {
      responseDelay.resolve();
      return playbackStart;
    };
  });

  it("does not replace a meditation that was started later", async () => {
    await startPlayback(account, firstLight);

    await finishDownload();

    expect(player.state.track.title).toBe("First Light");
  });

  it("does not start playing after sign-out", async () => {
    await signOut(account);

    await finishDownload();

    expect(player.state.track).toBeNull();
    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });

  it("does not start playing in the background", async () => {
    phone.appLifecycle.set("background");

    await finishDownload();

    expect(player.state.track).toBeNull();
  });
});

it.each([
  ["finishes a guided meditation", firstLight, "finished"],
  ["does not finish a loop", rainOnTheLake, "paused"],
])("a seek to the end while paused %s", async (_behavior, meditation, expectedPhase) => {
  await startPlayback(account, meditation);
  pausePlayback(account);

  await seekPlayback(account, meditation.durationSec);

  expect(getPlayback(account).phase).toBe(expectedPhase);
});

describe("while a meditation plays", () => {
  beforeEach(() => startPlayback(account, firstLight));

  it("pauses for a call", () => {
    player.startCall();

    expect(getPlayback(account).phase).toBe("paused");
  });

  it("resumes after a call", () => {
    player.startCall();

    player.endCall();

    expect(getPlayback(account).phase).toBe("playing");
  });

  it("stays paused after a call if the user had paused it", () => {
    pausePlayback(account);
    player.startCall();

    player.endCall();

    expect(getPlayback(account).phase).toBe("paused");
  });

  it("stays paused when the system refuses to play during a call", () => {
    player.startCall();

    resumePlayback(account);

    expect(getPlayback(account).phase).toBe("paused");
  });

  it("adds up two skips that precede the player's next status", async () => {
    const seekTo = jest.spyOn(player, "seekTo").mockResolvedValue(undefined);

    await skipPlayback(account, 15);
    await skipPlayback(account, 15);

    expect(seekTo).toHaveBeenLastCalledWith(30);
  });

  it("stops at sign-out", async () => {
    await signOut(account);

    expect(player.state).toMatchObject({ isPlaying: false, track: null });
  });

  it("unloads a track that the player cannot decode", () => {
    player.emitStatus({ hasFailed: true });

    expect(getPlayback(account).phase).toBe("failed");
    expect(player.state.track).toBeNull();
  });

  it.each([
    ["has loaded", 300],
    ["is still loading", 0],
  ])(
    "ignores its late finish event when the next track %s",
    async (_state, durationSec) => {
      await startPlayback(account, driftingOff);

      player.emitStatus({ didJustFinish: true, durationSec });

      expect(getPlayback(account).phase).toBe("playing");
      expect(listSessionPlays(account)).toEqual([]);
    },
  );
});
