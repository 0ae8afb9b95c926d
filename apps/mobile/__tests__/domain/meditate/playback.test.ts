import fc from "fast-check";
import {
  applyPlayerStatus,
  createPlayback,
  getSkipTarget,
} from "../../../domain/meditate/playback";
import { MEDITATIONS } from "../../support/server/mediaRoutes";

const { firstLight, rainOnTheLake } = MEDITATIONS;
const LOOP_SEC = rainOnTheLake.durationSec;

function createPlayingPlayback(meditation, positionSec = 0) {
  return {
    ...createPlayback("play", meditation, new Date(0)),
    phase: "playing",
    positionSec,
  };
}

function advancePlayback(playback, { elapsedMs, seekOffsetSec = 0 }) {
  const positionSec =
    (playback.positionSec + elapsedMs / 1000 + seekOffsetSec) % LOOP_SEC;
  const status = { positionSec, durationSec: LOOP_SEC, isPlaying: true };
  return applyPlayerStatus(playback, status, playback.sampledAtMs + elapsedMs);
}

describe("applyPlayerStatus", () => {
  it.each([
    ["irregular events across loops", { elapsedMs: fc.integer({ min: 0, max: 60_000 }) }],
    [
      "any seeks",
      {
        elapsedMs: fc.integer({ min: 0, max: 500 }),
        seekOffsetSec: fc.oneof(
          fc.constant(0),
          fc.integer({ min: 2, max: LOOP_SEC - 2 }),
        ),
      },
    ],
  ])("counts exactly the elapsed time with %s", (_case, stepFields) => {
    fc.assert(
      fc.property(fc.array(fc.record(stepFields)), (steps) => {
        const playback = steps.reduce(
          advancePlayback,
          createPlayingPlayback(rainOnTheLake),
        );

        expect(playback.listenedSec).toBeCloseTo(playback.sampledAtMs / 1000);
      }),
    );
  });

  it("counts no time for a suspension whose pause event never arrived", () => {
    const status = { positionSec: 30, durationSec: 300, isPlaying: true };

    const playback = applyPlayerStatus(
      createPlayingPlayback(firstLight, 30),
      status,
      600_000,
    );

    expect(playback.listenedSec).toBe(0);
  });
});

describe("getSkipTarget", () => {
  it.each([
    ["stops at the start of a guided meditation", firstLight, 5, -15, 0],
    ["stops at the end of a guided meditation", firstLight, 295, 15, 300],
    ["wraps back in a loop", rainOnTheLake, 5, -15, 110],
    ["wraps forward in a loop", rainOnTheLake, 110, 15, 5],
  ])("%s", (_behavior, meditation, positionSec, offsetSec, expectedSec) => {
    const playback = createPlayingPlayback(meditation, positionSec);

    expect(getSkipTarget(playback, offsetSec)).toBe(expectedSec);
  });
});
