import { fireEvent, screen } from "@testing-library/react-native";
import * as KeepAwake from "expo-keep-awake";
import { phone, server } from "../../support/fixtures";
import { createAccountWithCatalogue, listSessionPlays } from "../../support/meditations";
import {
  pressControl,
  renderApp,
  setLifecycleState,
  simulateEvent,
} from "../../support/renderApp";
import { MEDITATIONS } from "../../support/server/mediaRoutes";

let app;
let player;

function advanceAudio(durationSec) {
  return simulateEvent(() => player.advanceSeconds(durationSec));
}

function fireSliderEvent(eventName, value) {
  return fireEvent(
    screen.getByTestId("scrubber", { includeHiddenElements: true }),
    eventName,
    value,
  );
}

beforeEach(async () => {
  await createAccountWithCatalogue();
  app = await renderApp({ route: "/meditate" });
  player = phone.audioOutput;
});

describe("a soundscape", () => {
  beforeEach(() => pressControl(/^Rain on the Lake/));

  it("acceptance 9: plays on a locked phone until its 15-minute timer ends, and is logged", async () => {
    await pressControl("15 min", "radio");

    await setLifecycleState("background");
    await advanceAudio(899);
    const wasPlayingBeforeDeadline = player.state.isPlaying;
    await advanceAudio(1);

    expect(wasPlayingBeforeDeadline).toBe(true);
    expect(player.state.isPlaying).toBe(false);
    expect(listSessionPlays(app.getAccount())).toMatchObject([
      { meditationId: "rain-on-the-lake", listenedSec: 900, completed: true },
    ]);
  });

  it("shows the sleep timer in the mini player", async () => {
    await pressControl("30 min", "radio");

    await pressControl("Minimise");
    await advanceAudio(360);

    expect(screen.getByText("Stops in 24 min")).toBeVisible();
  });

  it("does not render its progress in the background", async () => {
    await setLifecycleState("background");

    await advanceAudio(45);

    expect(screen.getByText("0:00", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("shows its current position on return to the foreground", async () => {
    await setLifecycleState("background");
    await advanceAudio(45);

    await setLifecycleState("active");

    expect(screen.getByText("0:45")).toBeVisible();
  });

  it("keeps its controls when it is withdrawn while playing", async () => {
    await setLifecycleState("background");
    server.media.withdrawMeditation(MEDITATIONS.rainOnTheLake);

    await setLifecycleState("active");

    expect(screen.getByRole("button", { name: "Skip back 15 seconds" })).toBeEnabled();
  });
});

describe("a guided meditation", () => {
  beforeEach(() => pressControl(/^First Light/));

  it("says that the voice is synthetic", () => {
    expect(screen.getByText("Narrated by a synthetic voice")).toBeVisible();
  });

  it("pauses", async () => {
    await pressControl("Pause");

    expect(player.state.isPlaying).toBe(false);
  });

  it.each([
    ["back", 15],
    ["forward", 45],
  ])("skips %s by 15 seconds", async (direction, expectedSec) => {
    await advanceAudio(30);

    await pressControl(`Skip ${direction} 15 seconds`);

    expect(player.state.positionSec).toBe(expectedSec);
  });

  it("previews a drag of the scrubber without seeking", async () => {
    await fireSliderEvent("slidingStart", 0);

    await fireSliderEvent("valueChange", 125);

    expect(screen.getByText("2:05")).toBeVisible();
    expect(player.state.positionSec).toBe(0);
  });

  it("seeks when the scrubber is released", async () => {
    await fireSliderEvent("slidingComplete", 125);

    expect(player.state.positionSec).toBe(125);
  });

  it("lets a screen reader step the position", async () => {
    const scrubber = screen.getByRole("adjustable", { name: "Position" });

    await fireEvent(scrubber, "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(scrubber).toHaveAccessibilityValue({ text: "0:15 of 5:00" });
  });

  it("follows a pause from the lock screen", async () => {
    await simulateEvent(player.pause);

    expect(screen.getByRole("button", { name: "Play" })).toBeVisible();
  });

  it("shows no captions by default", async () => {
    await advanceAudio(3);

    expect(screen.queryByText("Let your shoulders drop.")).toBeNull();
  });

  it("shows the spoken sentence once captions are on", async () => {
    await pressControl("Captions", "switch");

    await advanceAudio(21);

    expect(screen.getByText("Notice the next breath.")).toBeVisible();
  });

  it("keeps the display on while captions are shown", async () => {
    const keepAwakeSpy = jest.spyOn(KeepAwake, "useKeepAwake");

    await pressControl("Captions", "switch");

    expect(keepAwakeSpy).toHaveBeenCalledWith("captions", expect.anything());
  });

  it("clears the caption during a silence", async () => {
    await pressControl("Captions", "switch");

    await advanceAudio(12);

    expect(screen.queryByText("Let your shoulders drop.")).toBeNull();
  });

  it("shows the time listened when it ends", async () => {
    await advanceAudio(300);

    expect(screen.getByText("You gave yourself 5 minutes.")).toBeVisible();
  });

  it("keeps playing after the Player is left", async () => {
    await pressControl("Minimise");

    await advanceAudio(30);

    expect(screen.getByText("4:30 left")).toBeVisible();
  });

  it("reopens from the mini player", async () => {
    await pressControl("Minimise");

    await pressControl("Open player, First Light");

    expect(app.getPathname()).toBe("/player/first-light");
  });

  it("stops from the mini player", async () => {
    await pressControl("Minimise");

    await pressControl("Stop");

    expect(player.state.track).toBeNull();
    expect(screen.queryByRole("button", { name: /^Open player/ })).toBeNull();
  });

  it("does not play by itself after a relaunch on the Player", async () => {
    await renderApp({ route: "/player/first-light" });

    expect(screen.getByRole("button", { name: "Play" })).toBeEnabled();
    expect(player.state.track).toBeNull();
  });
});
